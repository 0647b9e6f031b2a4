import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const VIEWPORTS = { small: { width: 320, height: 568 }, large: { width: 430, height: 932 } };

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../build/test-results',
  projects: Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${sizeName}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
