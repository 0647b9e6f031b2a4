import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  CHROMIUM_LAUNCH_OPTIONS,
  IS_USING_RUNNING_SERVERS,
} from './e2e/support/environment';

// Long enough for a first Go build and a first Metro export.
const SERVER_START_TIMEOUT_MS = 15 * 60 * 1000;
const PREVIEW_DIRECTORY = 'build/preview';

const testServers = [
  {
    name: 'server',
    command: 'go -C server run ./dev',
    cwd: __dirname,
    url: `${API_URL}/health`,
    timeout: SERVER_START_TIMEOUT_MS,
    env: {
      PORT: String(API_PORT),
      DATABASE_URL: process.env.E2E_DATABASE_URL ?? 'postgres:///twofoil_e2e',
      REDIS_URL: process.env.E2E_REDIS_URL ?? 'redis://localhost:6379/2',
      DEV_HOST: 'localhost',
      DEV_DATA_DIRECTORY: '../build/e2e-data',
    },
  },
  {
    name: 'app',
    command:
      `expo export --platform web --output-dir ../${PREVIEW_DIRECTORY} dev && ` +
      `sirv ${PREVIEW_DIRECTORY} --single --quiet --host localhost --port ${APP_PORT}`,
    cwd: __dirname,
    url: APP_URL,
    timeout: SERVER_START_TIMEOUT_MS,
    env: { EXPO_NO_TELEMETRY: '1' },
  },
];

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  webServer: IS_USING_RUNNING_SERVERS ? undefined : testServers,
});
