import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_PORT, API_URL, APP_PORT, APP_URL, DATABASE_NAME } from './support/environment';

const DEV_ENTRY = `.venv/bin/python -m dev --database-name ${DATABASE_NAME}`;
// The headless shell needs a third of the full browser's CPU time for each page.
const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', { nothrow: true }) ??
  which.sync('chromium');
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

function buildScreenshotProject(name, use) {
  return {
    name: `screenshots-${name}`,
    testDir: 'screens',
    use: { reducedMotion: 'reduce', ...use },
  };
}

export default defineConfig({
  // Tests share the server's clock.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: CHROMIUM_PATH, args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    buildScreenshotProject('en', {}),
    buildScreenshotProject('de-small', { locale: 'de-DE', viewport: SMALL_VIEWPORT }),
    buildScreenshotProject('pl-large-text', { locale: 'pl-PL', fontScale: 1.5 }),
    buildScreenshotProject('tr-large', { locale: 'tr-TR', viewport: LARGE_VIEWPORT }),
  ],
  webServer: [
    {
      command: `${DEV_ENTRY} prepare --empty && npx concurrently --raw --kill-others "${DEV_ENTRY} api --port ${API_PORT}" "${DEV_ENTRY} worker"`,
      cwd: '../server',
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      command: `npx expo start dev --localhost --port ${APP_PORT}`,
      cwd: '..',
      env: { EXPO_PUBLIC_API_PORT: String(API_PORT), EXPO_OFFLINE: '1' },
      url: APP_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
  ],
});
