import path from 'node:path';
import { findSeriousViolations } from './accessibility.js';
import { expect, test as appTest } from './appTest.js';
import { PHONE_VIEWPORT } from './baseConfig.js';
import { SCREENSHOT_DIRECTORY } from './paths.js';
import { setSystemLanguage, setSystemTheme } from './preview.js';

const NOTCHED_PHONE = { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

// The last variant is the one in which specs drive the app.
const VARIANTS = [
  { name: 'en-dark', languageTag: 'en-US', colorScheme: 'dark', ...NOTCHED_PHONE },
  { name: 'es-dark', languageTag: 'es-MX', colorScheme: 'dark', ...NOTCHED_PHONE, runsAxe: true },
  { name: 'es-light', languageTag: 'es-MX', colorScheme: 'light', ...NOTCHED_PHONE },
  { name: 'es-small', languageTag: 'es-MX', colorScheme: 'light', ...SMALL_PHONE },
  { name: 'en-light', languageTag: 'en-US', colorScheme: 'light', ...NOTCHED_PHONE, runsAxe: true },
];

export const test = appTest.extend({
  /**
   * Waits for `expectedText` if given, saves the state in every variant under the spec file's name,
   * and runs axe on it.
   */
  captureState: async ({ page, context }, provide, { file }) => {
    const devTools = await context.newCDPSession(page);
    const groupDirectory = path.join(SCREENSHOT_DIRECTORY, path.basename(file, '.spec.js'));

    async function applyVariant({ viewport, insets, languageTag }) {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
      await setSystemLanguage(page, languageTag);
      await waitForStableLayout(page);
    }

    await applyVariant(VARIANTS.at(-1));
    await provide(async (name, expectedText) => {
      if (expectedText) {
        await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
      }
      for (const variant of VARIANTS) {
        await setSystemTheme(page, variant.colorScheme);
        await applyVariant(variant);
        await page.screenshot({ path: path.join(groupDirectory, variant.name, `${name}.png`) });
        if (variant.runsAxe) {
          expect.soft(await findSeriousViolations(page), `${name}, ${variant.name}`).toEqual([]);
        }
      }
    });
  },
});

// The safe area provider learns of new insets through a CSS transition, and lists lay out a frame later.
function waitForStableLayout(page) {
  return page.evaluate(async () => {
    const waitForFrame = () => new Promise(requestAnimationFrame);
    await waitForFrame();
    const transitions = document
      .getAnimations()
      .filter((animation) => animation instanceof CSSTransition);
    await Promise.allSettled(transitions.map(({ finished }) => finished));
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) await waitForFrame();
  });
}

export { expect };
