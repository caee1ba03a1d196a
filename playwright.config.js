import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {
  API_PORT,
  API_URL,
  findChromiumPath,
  getTestDatabaseUrl,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const apiServer = {
  name: 'api',
  command: [
    'dev/server-python -m dev.prepare_database --reset',
    // The dev entry point logs each sign-in code at the INFO level.
    `dev/server-python -m uvicorn dev.main:app --port ${API_PORT} 2>&1 | grep --line-buffered -v ^INFO >&2`,
  ].join(' && '),
  url: `${API_URL}/health`,
  env: {
    DATABASE_URL: getTestDatabaseUrl(),
    // Playwright empties `test-results/` before each run.
    HIRFA_MEDIA_DIRECTORY: path.join(__dirname, 'test-results/media'),
    // Every test user requests a code from the loopback address.
    HIRFA_CODE_REQUESTS_PER_IP_PER_HOUR: '100000',
  },
};

const previewServer = {
  name: 'preview',
  command: `npx vite build dev/preview --logLevel error && npx vite preview dev/preview --port ${PREVIEW_PORT}`,
  url: PREVIEW_URL,
  env: {VITE_API_URL: API_URL},
  timeout: 180_000,
};

export default defineConfig({
  testDir: 'e2e/journeys',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'Asia/Dubai',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  webServer: [apiServer, previewServer],
});
