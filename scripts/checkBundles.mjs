// Exports the release bundles to Hermes bytecode, and checks their size and their sources.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BUNDLE_SIZE_BYTES = 7_000_000;
const NON_RELEASE_SOURCE_PATTERN = /^\/(dev|e2e|bench|__tests__|__mocks__)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function findProblems(bundlePath, sizeBytes) {
  const { sources } = readJson(`${bundlePath}.map`);
  return [
    !bundlePath.endsWith('.hbc') && 'is not Hermes bytecode',
    !sources.includes('/components/AppRoot.jsx') && 'does not list AppRoot among its sources',
    sizeBytes > MAX_BUNDLE_SIZE_BYTES && `exceeds ${MAX_BUNDLE_SIZE_BYTES} bytes`,
    ...sources
      .filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source))
      .map((source) => `contains ${source}`),
  ].filter(Boolean);
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: 'inherit',
  env: { API_URL: 'https://api.example.com', ...process.env },
});

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const sizeBytes = statSync(bundlePath).size;
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB`);
  for (const problem of findProblems(bundlePath, sizeBytes)) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}
