import type { Page } from '@playwright/test';

/**
 * Describes each text that is cut off, leaves the surface that it is drawn on, or overlaps another.
 * Text that scrolling reveals is not cut off, and text may float over content that scrolls.
 */
export function findTextFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;
    const AXES = [
      { start: 'left', end: 'right', overflow: 'overflowX' },
      { start: 'top', end: 'bottom', overflow: 'overflowY' },
    ] as const;
    type Axis = (typeof AXES)[number];

    function listAncestors(element: Element | null): Element[] {
      return element ? [element, ...listAncestors(element.parentElement)] : [];
    }

    function isScrollable(element: Element, axis: Axis) {
      return ['auto', 'scroll'].includes(getComputedStyle(element)[axis.overflow]);
    }

    /** Measures by word, since a line's box includes its trailing space. */
    function measureWords(node: Text, fontSize: number) {
      return [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        // The font's box is taller than its letters, and than a tight line.
        const height = 0.7 * fontSize;
        return [...range.getClientRects()].map(
          (box) => new DOMRect(box.x, box.y + (box.height - height) / 2, box.width, height),
        );
      });
    }

    /** Returns the nearest ancestor with a background, unless the text is positioned out of it. */
    function findSurface(ancestors: Element[]) {
      for (const element of ancestors) {
        const { backgroundColor, position } = getComputedStyle(element);
        if (backgroundColor !== 'rgba(0, 0, 0, 0)') return element;
        if (position === 'absolute') return undefined;
      }
    }

    /** Returns the boxes that confine a text, up to the first ancestor that scrolls along `axis`. */
    function listBounds(ancestors: Element[], axis: Axis) {
      const surface = findSurface(ancestors);
      const scrollerIndex = ancestors.findIndex((element) => isScrollable(element, axis));
      return ancestors
        .slice(0, scrollerIndex < 0 ? undefined : scrollerIndex)
        .filter(
          (element) =>
            element === surface || getComputedStyle(element)[axis.overflow] !== 'visible',
        )
        .map((element) => element.getBoundingClientRect());
    }

    function isOutside(box: DOMRect, bounds: DOMRect, { start, end }: Axis) {
      return box[start] < bounds[start] - TOLERANCE_PX || box[end] > bounds[end] + TOLERANCE_PX;
    }

    function isOverlapping(first: DOMRect, second: DOMRect) {
      return AXES.every(
        ({ start, end }) =>
          Math.min(first[end], second[end]) - Math.max(first[start], second[start]) > TOLERANCE_PX,
      );
    }

    function listTexts() {
      const texts = [];
      const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        const node = walker.currentNode as Text;
        const element = node.parentElement!;
        if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
        const ancestors = listAncestors(element);
        const styles = ancestors.map((ancestor) => getComputedStyle(ancestor));
        // The navigator keeps the other tabs mounted behind the selected one.
        if (styles.some(({ zIndex }) => zIndex === '-1')) continue;
        // ListRow shortens an e-mail address on purpose, since it has no space at which to wrap.
        if (styles[0].textOverflow === 'ellipsis' && /\S@\S/.test(node.data)) continue;
        const layer = ancestors.find(
          (ancestor) => ancestor.role === 'dialog' || isScrollable(ancestor, AXES[1]),
        );
        const boxes = measureWords(node, parseFloat(styles[0].fontSize));
        texts.push({ content: node.data, ancestors, layer, boxes });
      }
      return texts;
    }

    const texts = listTexts();
    const clippedTexts = texts.filter(({ ancestors, boxes }) =>
      AXES.some((axis) =>
        listBounds(ancestors, axis).some((bounds) =>
          boxes.some((box) => isOutside(box, bounds, axis)),
        ),
      ),
    );
    const wholeTexts = texts.filter((text) => !clippedTexts.includes(text));
    const overlaps = wholeTexts.flatMap((text, index) =>
      wholeTexts
        .slice(index + 1)
        .filter(({ layer }) => layer === text.layer)
        .filter(({ boxes }) =>
          boxes.some((box) => text.boxes.some((other) => isOverlapping(box, other))),
        )
        .map(({ content }) => `"${text.content}" overlaps "${content}"`),
    );
    return [...clippedTexts.map(({ content }) => `"${content}" is clipped`), ...overlaps];
  });
}
