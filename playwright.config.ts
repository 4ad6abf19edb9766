import { execSync } from 'node:child_process';
import { defineConfig, type Project } from '@playwright/test';
import type { AppOptions } from './e2e/AppDriver';

const port = process.env.E2E_PORT ?? '8090';
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

function defineScreenshots(variant: string, use: Project<AppOptions>['use']): Project<AppOptions> {
  return {
    name: `screenshots-${variant}`,
    testDir: 'e2e/screens',
    use: { ...use, screenshotDirectory: `screenshots/${variant}` },
  };
}

export default defineConfig<AppOptions>({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: PHONE,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  webServer: {
    command: `npx expo serve dev/dist --port ${port}`,
    url: `http://localhost:${port}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/flows' },
    { name: 'accessibility', testDir: 'e2e/screens' },
    { name: 'bench', testDir: 'bench/ui' },
    defineScreenshots('en-light', {}),
    defineScreenshots('he-dark', { language: 'he', colorScheme: 'dark' }),
    defineScreenshots('ru-320', { language: 'ru', viewport: SMALL_PHONE }),
    defineScreenshots('fr-320', { language: 'fr', viewport: SMALL_PHONE, colorScheme: 'dark' }),
    defineScreenshots('es-large-text', { language: 'es', textScale: 1.6 }),
    defineScreenshots('tablet', { viewport: { width: 820, height: 1180 } }),
  ],
});
