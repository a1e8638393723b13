import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS, findChromium } from './scripts/find-chromium';

const EXPORT_PORT = 8090;
/** The address of a running `npm run dev`. Without it, the tests export and serve the preview. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // The default, half of the cores, leaves a two-core CI machine with one worker.
  workers: process.env.CI ? '100%' : undefined,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [...CHROMIUM_ARGS, '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: ['*.spec.ts', '*.screens.ts'] },
    { name: 'screenshots', testMatch: '*.screens.ts' },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export:preview && npx sirv dev/dist --single --quiet --port ${EXPORT_PORT}`,
        port: EXPORT_PORT,
        timeout: 900_000,
      },
});
