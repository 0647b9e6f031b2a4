import which from 'which';

export const APP_PORT = 18081;
export const API_PORT = 18080;

// With both variables set, the tests run against servers that are already up.
export const IS_USING_RUNNING_SERVERS = Boolean(process.env.E2E_APP_URL);
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
};
