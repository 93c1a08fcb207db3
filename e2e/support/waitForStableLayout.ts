import type { Page } from '@playwright/test';

/** Waits until fonts have loaded and nothing has changed, scrolled or moved for 6 frames. */
export async function waitForStableLayout(page: Page) {
  await page.waitForFunction(async () => {
    let stableFrameCount = 0;
    const restartCount = () => (stableFrameCount = 0);
    const observer = new MutationObserver(restartCount);
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    document.addEventListener('scroll', restartCount, true);
    // A spinner never ends.
    const isMoving = ({ playState, effect }: Animation) =>
      playState === 'running' && effect?.getTiming().iterations !== Infinity;

    while (stableFrameCount < 6) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
      if (document.fonts.status === 'loading' || document.getAnimations().some(isMoving))
        restartCount();
    }
    observer.disconnect();
    document.removeEventListener('scroll', restartCount, true);
    return true;
  });
}
