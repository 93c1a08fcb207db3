import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { join } from 'node:path';

import { createTranslate } from '@/localization/createTranslate';
import type { Language } from '@/localization/languages';
import type { Translate } from '@/localization/types';

import { ServerStack } from './ServerStack';
import { TestUser } from './TestUser';

export { expect };

export interface AppOptions {
  language: Language;
}

interface AppFixtures {
  /** Translates into `language`, for tests that run in several. */
  t: Translate;
  /** A new account with no home. */
  user: TestUser;
  /** Opens the app in a browser of its own, signed in if `user` is given. */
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

async function signIn(page: Page, stack: ServerStack, t: Translate, email: string) {
  await page.getByRole('textbox', { name: t('signIn.emailLabel') }).fill(email);
  await page.getByRole('button', { name: t('signIn.requestCode') }).click();
  const code = await stack.takeSignInCode(email);
  await page.getByRole('textbox', { name: t('signIn.codeLabel') }).fill(code);
  await page.getByRole('heading', { name: t('homeList.title'), exact: true }).waitFor();
}

export const test = base.extend<AppOptions & AppFixtures, { stack: ServerStack }>({
  language: ['en', { option: true }],

  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide, { project, workerIndex }) => {
      const stack = await ServerStack.start(join(project.outputDir, `stack-${workerIndex}`));
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  t: ({ language }, provide) => provide(createTranslate(language)),

  user: async ({ stack }, provide) => provide(await TestUser.create(stack)),

  openPhone: async ({ browser, stack, language, t }, provide) => {
    const consoleErrors: string[] = [];
    await provide(async (user, options) => {
      const page = await browser.newPage({
        baseURL: process.env.E2E_APP_URL,
        locale: language === 'en' ? 'en-GB' : language,
        ...options,
      });
      collectConsoleErrors(page, consoleErrors);
      // Against a running Metro, a saved file would otherwise reload the page in mid-test.
      await page.routeWebSocket(/\/(hot|message)$/, () => {});
      await page.addInitScript(
        (apiUrl) => localStorage.setItem('tepore.dev.apiUrl', apiUrl),
        stack.apiUrl,
      );
      await page.goto('/');
      if (user) await signIn(page, stack, t, user.email);
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(consoleErrors, 'console errors').toEqual([]);
  },
});
