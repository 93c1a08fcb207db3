import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { createTranslate } from '@/localization/createTranslate';
import type { Translate } from '@/localization/types';

import { ServerStack } from './ServerStack';
import { createSession, TestUser } from './TestUser';
import { waitForHomeList } from './waitForHomeList';

export { expect };

interface AppFixtures {
  stack: ServerStack;
  /** Returns the English text of a key. */
  t: Translate;
  /** A new account with no home. */
  user: TestUser;
  /** Opens the app in a browser of its own, on the Home list if `user` is given. */
  openPhone: (user?: { email: string }, options?: BrowserContextOptions) => Promise<Page>;
}

// Chromium itself logs these for each refused request, which many tests cause on purpose.
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function collectConsoleErrors(page: Page, errors: string[]) {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
}

/** Returns what the app stores when `email` signs in. */
async function buildSessionEntries(stack: ServerStack, email: string) {
  const { token, sessionId, account } = await createSession(stack, email);
  return {
    'tepore.dev.token': token,
    'tepore.session': JSON.stringify({ state: { sessionId, account }, version: 1 }),
  };
}

/** Fills localStorage before the first load only, so that a reload keeps the app's changes. */
function seedStorage(page: Page, entries: Record<string, string>) {
  return page.addInitScript((values) => {
    if (localStorage.length === 0) Object.assign(localStorage, values);
  }, entries);
}

export const test = base.extend<AppFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  stack: ({}, provide) => provide(new ServerStack(JSON.parse(process.env.E2E_STACK!))),

  // eslint-disable-next-line no-empty-pattern
  t: ({}, provide) => provide(createTranslate('en')),

  user: async ({ stack }, provide) => provide(await TestUser.create(stack)),

  openPhone: async ({ browser, stack }, provide) => {
    const consoleErrors: string[] = [];
    await provide(async (user, options) => {
      const page = await browser.newPage({
        baseURL: process.env.E2E_APP_URL,
        ...options,
      });
      collectConsoleErrors(page, consoleErrors);
      // Against a running Metro, a saved file would otherwise reload the page in mid-test.
      await page.routeWebSocket(/\/(hot|message)$/, () => {});
      await seedStorage(page, {
        'tepore.dev.apiUrl': stack.apiUrl,
        ...(user && (await buildSessionEntries(stack, user.email))),
      });
      await page.goto('/');
      if (user) await waitForHomeList(page);
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(consoleErrors, 'console errors').toEqual([]);
  },
});
