import { seedDemoData } from '@tenlo/dev/demo/seedDemoData.js';
import { createSetupLink, openBackOffice } from '@tenlo/dev/testing/backOfficeFactories.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { findSeriousViolations } from '../../support/accessibility.js';
import { expect, test as backOfficeTest } from '../../support/backOffice/backOfficeTest.js';
import {
  chooseMenuItem,
  clickButton,
  getRow,
  waitForContent,
} from '../../support/backOffice/steps.js';
import { PHONE_VIEWPORT } from '../../support/baseConfig.js';
import { DEMO_DEVICES, applyLongNames } from '../../support/demoInventory.js';

const LIST_PATHS = [
  '/devices',
  '/employees',
  '/invitations',
  '/stores',
  '/roles',
  '/models',
  '/blocklist',
  '/deletion-requests',
  '/audit-log',
];

const test = backOfficeTest.extend({
  /** Opens every page with demo data and long names, and returns what `inspectPage` finds on each. */
  inspectEveryPage: async ({ page, server, openPage }, provide) => {
    test.slow();
    await seedDemoData(server);
    await applyLongNames(server, DEMO_DEVICES.active);
    const account = await openBackOffice(server, 'admin@norte.test');
    const { devices } = await requireSuccess(account.get('/devices?condition=unlock_undelivered'));
    const { token } = await createSetupLink(server);
    const paths = [
      '/',
      ...LIST_PATHS,
      `/devices/${devices[0].id}`,
      `/employees/${account.user.id}`,
      '/unknown',
      `/setup#${token}`,
    ];

    await provide(async (inspectPage) => {
      const findings = [];
      async function collectFindings() {
        await waitForContent(page);
        findings.push(...(await inspectPage(page)).map((finding) => `${page.url()}: ${finding}`));
      }

      await page.goto(`${server.url}/admin`);
      await collectFindings();
      for (const path of paths) {
        await openPage(path, account);
        await collectFindings();
      }
      return findings;
    });
  },
});

function findHorizontalOverflow(page) {
  return page
    .locator('html, :has(> table)')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth)
        .map((element) => `${element.tagName} is ${element.scrollWidth} px wide`),
    );
}

test('no page has a serious axe finding', async ({ inspectEveryPage }) => {
  expect(await inspectEveryPage(findSeriousViolations)).toEqual([]);
});

test('a form with errors has no serious axe finding in the dark theme', async ({
  page,
  dialog,
  openPage,
}) => {
  await page.emulateMedia({ colorScheme: 'dark', reducedMotion: 'reduce' });
  await openPage('/invitations');
  await clickButton(page, 'Invite employee');
  await waitForContent(page);

  await clickButton(dialog, 'Send invitation');

  await expect(dialog.getByRole('alert')).toHaveCount(2);
  expect(await findSeriousViolations(page)).toEqual([]);
});

test("a row's controls move below its text in a narrow window", async ({
  page,
  openPage,
  administrator,
}) => {
  await page.setViewportSize(PHONE_VIEWPORT);

  await openPage(`/employees/${administrator.user.id}`);

  const textBox = await page.getByText('Enroll phones').boundingBox();
  const controlsBox = await page.getByLabel('Enroll phones').boundingBox();
  expect(controlsBox.y).toBeGreaterThan(textBox.y + textBox.height);
});

test('an address that is opened directly starts at the top', async ({ page, openPage }) => {
  await page.setViewportSize({ width: 1280, height: 400 });
  await openPage('/models');
  await getRow(page, 'Redmi Note 13').scrollIntoViewIfNeeded();

  await openPage('/roles');

  await waitForContent(page);
  expect(await page.evaluate(() => window.scrollY)).toBe(0);
});

test.describe('on a tablet in Spanish', () => {
  test.use({ viewport: { width: 768, height: 1024 }, hasTouch: true, locale: 'es-MX' });

  test('no page or table scrolls sideways', async ({ inspectEveryPage }) => {
    expect(await inspectEveryPage(findHorizontalOverflow)).toEqual([]);
  });

  test('the menu opens a section and closes', async ({ page, dialog, openPage }) => {
    await openPage('/');
    await page.getByRole('button', { name: 'Menú' }).tap();

    await dialog.getByRole('link', { name: 'Tiendas' }).tap();

    await expect(dialog).toBeHidden();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Tiendas');
  });

  test("the menu opens the administrator's own account and closes", async ({
    page,
    dialog,
    openPage,
  }) => {
    await openPage('/');
    await page.getByRole('button', { name: 'Menú' }).tap();

    await chooseMenuItem(page, /Ana Ruiz/, 'Mi cuenta');

    await expect(dialog).toBeHidden();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Ana Ruiz');
  });
});
