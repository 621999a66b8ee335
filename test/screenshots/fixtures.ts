import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/server/viteConfig';
import { test as base, expect } from '../e2e/fixtures';
import { findAxeViolations } from '../e2e/support/accessibility';

const SCANNED_VARIANT = 'light';
const MAX_CAPTURE_COUNT = 5;

/** Captures until two pictures are equal. A spinner never settles, hence the limit. */
async function captureSettledScreen(page: Page) {
  let previousImage = await page.screenshot();
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

interface Fixtures {
  /** Writes `screenshots/<variant>/<name>.png`, and in the light variant scans with axe. */
  captureScreen(name: string): Promise<void>;
}

export const test = base.extend<Fixtures>({
  captureScreen: ({ page }, provide, { project }) =>
    provide(async name => {
      const outputDirectory = path.join(PROJECT_DIRECTORY, 'screenshots', project.name);
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, `${name}.png`), await captureSettledScreen(page));
      if (project.name === SCANNED_VARIANT) {
        const violations = await findAxeViolations(page);
        expect.soft(violations, `accessibility of ${name}`).toEqual([]);
      }
    }),
});

export { expect };
