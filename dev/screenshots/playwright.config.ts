import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 693 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  projects: (['light', 'dark'] as const).flatMap(colorScheme =>
    VIEWPORTS.map(viewport => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
