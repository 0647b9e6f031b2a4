// Starts the server's dev entry and the app: in a browser, or on a phone given `ios` or `android`.
import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import which from 'which';

const [phonePlatform] = process.argv.slice(2);
const { DEV_HOST = 'localhost', PORT = '8080', APP_PORT = '8081' } = process.env;
const PHONE_METRO_PORT = '8082';
const SERVER_BINARY_PATH = path.resolve('build/dev-server');
const API_URL = `http://${DEV_HOST}:${PORT}`;
const PREVIEW_URL = `http://localhost:${APP_PORT}`;
const POLL_INTERVAL_MS = 250;

const runningProcesses = new Set();

function stopAll(exitCode) {
  process.exitCode ??= exitCode;
  runningProcesses.forEach((child) => child.kill());
  if (runningProcesses.size === 0) process.exit();
}

function startProcess(command, args, options) {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  runningProcesses.add(child);
  child.on('exit', (exitCode) => {
    runningProcesses.delete(child);
    stopAll(exitCode ?? 0);
  });
}

function startExpo(args, { env, ...options }) {
  startProcess(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}

function isResponding(url) {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

async function waitUntilResponding(url) {
  while (!(await isResponding(url))) await sleep(POLL_INTERVAL_MS);
}

async function startServer() {
  if (!which.sync('go', { nothrow: true })) {
    console.error('Go was not found: install Go 1.26 or later and add it to PATH.');
    process.exit(1);
  }
  console.log('Compiling the server. The first build takes a few minutes.');
  const buildArgs = ['-C', 'server', 'build', '-o', SERVER_BINARY_PATH, './dev'];
  if (spawnSync('go', buildArgs, { stdio: 'inherit' }).status !== 0) process.exit(1);

  startProcess(SERVER_BINARY_PATH, [], { cwd: 'server' });
  await waitUntilResponding(`http://localhost:${PORT}/health`);
}

async function startPreview() {
  startExpo(['start', '--web', '--localhost', '--port', APP_PORT, 'dev'], {
    // Offline mode skips Expo's hosted services, and a closed stdin skips its interactive menu.
    env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', BROWSER: 'none' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await waitUntilResponding(PREVIEW_URL);
  console.log(`
  Preview      ${PREVIEW_URL}
  Test couple  ${PREVIEW_URL}/couple.html?apiUrl=${API_URL}
  Passcodes are printed here. Ctrl-C stops the app and the server.
`);
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));

if (phonePlatform) {
  // `npm run dev` may already be running, and the phone then shares its server.
  if (!(await isResponding(`${API_URL}/health`))) await startServer();
  startExpo([`run:${phonePlatform}`, '--device', '--port', PHONE_METRO_PORT], {
    env: { APP_VARIANT: 'development', API_URL },
  });
} else {
  await startServer();
  await startPreview();
}
