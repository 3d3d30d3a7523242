import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium';
import { APP_URL, STAND_INS_URL } from './test/browser/support/user';

const serve = (folder: string, url: string): { command: string; url: string } => ({
  command: `sirv ${folder} --quiet --host 127.0.0.1 --port ${new URL(url).port}`,
  url,
});

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/browser-tests',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
  webServer: [serve('dist', APP_URL), serve('dev/dist', STAND_INS_URL)],
});
