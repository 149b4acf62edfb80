import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

import type { SuiteOptions } from './support/fixtures';

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  try {
    return execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  } catch (cause) {
    throw new Error('chromium is not on PATH; install it, or set CHROMIUM_PATH', { cause });
  }
}

export default defineConfig<SuiteOptions>({
  globalSetup: './support/build.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    ...(['en', 'tr'] as const).map((language) => ({
      name: `screens-${language}`,
      testDir: 'screens',
      timeout: 300_000,
      use: { language, locale: language, hasDemoData: true, deviceScaleFactor: 2 },
    })),
  ],
});
