import { test as baseTest, expect } from '@playwright/test';
import { anonymousApi, createApiClient } from './api';
import { computeTestOrigin, offsetPosition } from './positions';
import { captureScreenshot } from './screenshots';
import { createTranslator } from './translations';

// Messages that the browser or a library prints about conditions that the app handles.
const IGNORED_CONSOLE_MESSAGES = [
  /Failed to load resource/,
  /WebSocket connection to/,
  /Disconnected from Metro/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /Reduced motion setting is enabled/,
];

function buildStorageState(origin, account) {
  const localStorage = [
    { name: 'pannio.token', value: account.token },
    { name: 'pannio.user', value: JSON.stringify(account.user) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

function collectConsoleProblems(page, problems) {
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isIgnored = IGNORED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (['error', 'warning'].includes(message.type()) && !isIgnored) problems.push(message.text());
  });
}

export const test = baseTest.extend({
  fontScale: [1, { option: true }],

  language: ({ locale }, use) => use(locale.slice(0, 2)),

  t: ({ language }, use) => use(createTranslator(language)),

  /** Where this test's driver is. */
  origin: ({ locale }, use, testInfo) => use(computeTestOrigin(`${testInfo.testId}:${locale}`)),

  /** `createAccount(role, options)` takes the options of `POST /dev/accounts`. */
  createAccount: ({ origin, language }, use) =>
    use(async (role, options) => {
      const { lat, lng } = {
        ...(role === 'driver' ? origin : offsetPosition(origin, 2, -1.3)),
        ...options,
      };
      const account = await anonymousApi.post('/dev/accounts', {
        role,
        language,
        lat,
        lng,
        ...options,
      });
      return { ...account, position: { lat, lng }, api: createApiClient(account.token) };
    }),

  /** `openApp(account)` returns a page on its own device. A console warning fails the test. */
  openApp: async ({ browser, baseURL, origin }, use) => {
    const contexts = [];
    const consoleProblems = [];
    await use(async (account, { path = '/', hasLocation = true, beforeLoad } = {}) => {
      const { lat, lng } = account?.position ?? origin;
      const context = await browser.newContext({
        storageState: account ? buildStorageState(baseURL, account) : undefined,
        geolocation: { latitude: lat, longitude: lng },
        permissions: hasLocation ? ['geolocation'] : [],
      });
      contexts.push(context);
      const page = await context.newPage();
      collectConsoleProblems(page, consoleProblems);
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },

  /** `advanceClock(seconds)` also runs the periodic tasks. The clock is reset after the test. */
  advanceClock: async ({}, use) => {
    await use((advanceSeconds) => anonymousApi.post('/dev/clock', { advanceSeconds }));
    await anonymousApi.delete('/dev/clock');
  },

  captureScreen: ({ fontScale }, use, testInfo) =>
    use((page, name) =>
      captureScreenshot(page, { name, fontScale, projectName: testInfo.project.name }),
    ),
});

export { expect };
