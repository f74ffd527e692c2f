import path from 'node:path';
import { seedDemoData } from '@tenlo/dev/demo/seedDemoData.js';
import { openBackOffice } from '@tenlo/dev/testing/backOfficeFactories.js';
import { findSeriousViolations } from '../accessibility.js';
import { SCREENSHOT_DIRECTORY } from '../paths.js';
import { setSystemLanguage } from '../preview.js';
import { expect, test as backOfficeTest } from './backOfficeTest.js';
import { waitForContent } from './steps.js';

const VIEWPORTS = { desktop: { width: 1360, height: 860 }, tablet: { width: 768, height: 1024 } };

// The last variant is the one in which specs drive the back office.
const VARIANTS = [
  { name: 'en-dark', languageTag: 'en-US', colorScheme: 'dark', screen: 'desktop' },
  { name: 'es-dark', languageTag: 'es-MX', colorScheme: 'dark', screen: 'desktop', runsAxe: true },
  { name: 'es-light', languageTag: 'es-MX', colorScheme: 'light', screen: 'desktop' },
  { name: 'es-tablet', languageTag: 'es-MX', colorScheme: 'light', screen: 'tablet' },
  {
    name: 'en-light',
    languageTag: 'en-US',
    colorScheme: 'light',
    screen: 'desktop',
    runsAxe: true,
  },
];

export const test = backOfficeTest.extend({
  viewport: VIEWPORTS.desktop,
  deviceScaleFactor: 1,

  /** The administrator of the first demo company, which has all the demo data. */
  administrator: async ({ server }, provide) => {
    await seedDemoData(server);
    await provide(await openBackOffice(server, 'admin@norte.test'));
  },

  /**
   * Waits for `expectedText`, and for all data unless `isLoading`. Saves the state in every variant,
   * or in those of one `screen`, under the spec file's name, and runs axe on it.
   */
  captureState: async ({ page }, provide, { file }) => {
    const groupDirectory = path.join(SCREENSHOT_DIRECTORY, path.basename(file, '.spec.js'));

    await provide(async (name, expectedText, { screen, isLoading } = {}) => {
      await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
      if (!isLoading) await waitForContent(page);
      await page.mouse.move(0, 0);

      for (const variant of VARIANTS) {
        if (screen && variant.screen !== screen) continue;
        await page.setViewportSize(VIEWPORTS[variant.screen]);
        await page.emulateMedia({ colorScheme: variant.colorScheme });
        await setSystemLanguage(page, variant.languageTag);
        await page.screenshot({ path: path.join(groupDirectory, variant.name, `${name}.png`) });
        if (variant.runsAxe) {
          expect.soft(await findSeriousViolations(page), `${name}, ${variant.name}`).toEqual([]);
        }
      }
    });
  },
});
