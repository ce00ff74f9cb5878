import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS, EXPORT_URL, SERVE_COMMAND } from './e2e/support/environment';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Set PREVIEW_URL to test a running `npm run dev` instead of the exported preview. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl ?? EXPORT_URL,
    viewport: VIEWPORTS[1],
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_OPTIONS,
  },
  webServer: previewUrl ? undefined : { command: SERVE_COMMAND, url: EXPORT_URL },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'benchmark', testDir: 'bench', testMatch: 'screens.ts', timeout: 0 },
    { name: 'accessibility', testDir: 'e2e/states', use: { contextOptions: { reducedMotion: 'reduce' } } },
    ...VIEWPORTS.flatMap((viewport) =>
      COLOR_SCHEMES.map((colorScheme) => ({
        name: `${colorScheme}-${viewport.width}`,
        testDir: 'e2e/states',
        use: {
          viewport,
          colorScheme,
          deviceScaleFactor: 2,
          contextOptions: { reducedMotion: 'reduce' as const },
        },
      })),
    ),
  ],
});
