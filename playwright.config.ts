import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  APP_PORT,
  APP_URL,
  findChromium,
  PHONE_OPTIONS,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE_OPTIONS, baseURL: APP_URL, launchOptions: { executablePath: findChromium() } },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testDir: 'benchmarks', testMatch: 'screens.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts' },
  ],
  webServer: [
    {
      command: `sirv dev/dist --host 127.0.0.1 --port ${APP_PORT} --dev --quiet`,
      port: APP_PORT,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: '.venv/bin/python -m dev',
      cwd: 'server',
      env: { HOST: '127.0.0.1', PORT: String(API_PORT), RATE_LIMIT_PER_MINUTE: '100000' },
      url: `http://127.0.0.1:${API_PORT}/health`,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
