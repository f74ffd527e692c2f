import { expect, test } from '../../support/appTest.js';
import { PHONE_VIEWPORT } from '../../support/baseConfig.js';

test.use({ viewport: { width: 1280, height: 800 } });

test("a desktop window shows the preview at a phone's width", async ({ page }) => {
  await page.goto('/');

  const app = page.frameLocator('iframe');
  await expect(app.getByRole('heading', { name: 'Tenlo' })).toBeVisible();
  await expect(app.locator('body')).toHaveJSProperty('clientWidth', PHONE_VIEWPORT.width);
});
