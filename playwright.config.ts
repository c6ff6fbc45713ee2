import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8190;
const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ?? BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
if (!executablePath)
  throw new Error(`Chromium not found: put one of ${BROWSER_COMMANDS.join(', ')} on PATH or set CHROMIUM_PATH`);

export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  // The checks wait a fixed time for animations, which a loaded CI machine can exceed.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/e2e', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'bench', testMatch: 'screen-benchmarks.ts', timeout: 900_000 },
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: { executablePath, args: ['--font-render-hinting=none'] },
  },
  webServer: {
    command: `npx expo serve dev/dist --port ${PORT}`,
    port: PORT,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
