import { DEMO_MODELS } from '@tenlo/dev/demo/demoCompanies.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { test } from '../support/backOffice/screenshotTest.js';
import {
  chooseCsvFile,
  chooseMenuItem,
  clickButton,
  fillFields,
  importCsv,
} from '../support/backOffice/steps.js';
import { DEMO_DEVICES, LONG_CUSTOMER_REF, applyLongNames } from '../support/demoInventory.js';

test('stores', async ({ page, server, dialog, openPage, captureState }) => {
  await applyLongNames(server, DEMO_DEVICES.active);
  await openPage('/stores');
  await captureState('01-stores', 'Galerías Norte');
  await clickButton(page, 'Edit Galerías Norte');
  await captureState('02-edit-store', '19.4847° north');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Add store');
  await fillFields(page, {
    Coordinates: '-99.1332, 19.4326',
    'Radius in meters': '20',
    'Support phone': 'ventas',
  });
  await clickButton(dialog, 'Add store');
  await captureState('03-store-errors', 'Fill in this field.');
});

test('supported models', async ({ page, administrator, openPage, captureState }) => {
  const tacs = Array.from({ length: 13 }, (_, index) => String(86_400_107 + index * 1100));
  await requireSuccess(administrator.post('/models', { brand: 'Honor', model: 'X6b', tacs }));

  await openPage('/models');
  await captureState('04-models', 'Refused at your stores');
  await page.getByRole('button', { name: 'Add to a model' }).first().click();
  await captureState('05-add-refused-tac', 'Honor X7b');
  await clickButton(page, 'Cancel');
  await chooseMenuItem(page, 'Actions for Honor X6b', 'Remove model');
  await captureState('06-remove-model', 'Remove this model?');
  await clickButton(page, 'Cancel');
  await chooseMenuItem(page, 'Actions for Honor X6b', 'View or remove TACs');
  await captureState('07-tacs', 'one of these TACs');
  await clickButton(page, `Remove ${tacs[0]}`);
  await captureState('08-remove-tac', `Remove TAC ${tacs[0]}?`);

  await page.reload();
  await clickButton(page, 'Add model');
  await fillFields(page, { Brand: 'Oppo', Model: 'A60', TACs: `86123407\n${DEMO_MODELS[0].tac}` });
  await clickButton(page, 'Add');
  await captureState('09-add-model-conflict', 'belongs to Samsung Galaxy A15');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Discard');
  await clickButton(page, 'Import CSV');
  await captureState('10-import', 'Download the template');
  await chooseCsvFile(page, [
    'TAC,Brand,Model',
    '86123407,OPPO,A60',
    '86964407,REDMI,13C',
    '86979806,OPPO,A58 4G',
  ]);
  await clickButton(page, 'Import');
  await captureState('11-import-with-conflicts', 'stays with Oppo A58');
});

test('blocklist', async ({ page, openPage, captureState }) => {
  await openPage('/blocklist');
  await captureState('12-blocklist', 'Reportado como robado');
  await page.getByRole('button', { name: 'Remove' }).first().click();
  await captureState('13-remove-imei', 'Remove from the blocklist?');
  await clickButton(page, 'Cancel');
  await importCsv(page, [
    'IMEI;Nota',
    '3,50003E+14;Robo',
    '490154203237519;Robo',
    '4901542032;Robo',
    ';Robo',
  ]);
  await captureState('14-import-errors', 'Nothing was imported');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Add IMEI');
  await fillFields(page, { IMEI: '490154203237519' });
  await clickButton(page, 'Add');
  await captureState('15-add-imei', 'One of the digits is wrong');
});

test('audit log', async ({ page, administrator, openPage, captureState }) => {
  const { devices } = await requireSuccess(administrator.get('/devices?status=active'));
  const devicePath = `/devices/${devices[0].id}`;
  await requireSuccess(administrator.patch(devicePath, { customerRef: LONG_CUSTOMER_REF }));
  await requireSuccess(
    administrator.post(`${devicePath}/release`, { reason: 'Pantalla rota, cambio por garantía' }),
  );

  await openPage('/audit-log');
  await captureState('16-audit-log', 'Contract corrected');
  await clickButton(page, 'All people');
  await captureState('17-person-filter', 'camila.torres@norte.test');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Any date');
  await page.getByLabel('From').fill('2026-01-15');
  await captureState('18-date-filter', 'From 1/15/26');
  await page.keyboard.press('Escape');
  await page.getByRole('searchbox').fill('3591569');
  await captureState('19-incomplete-imei', 'Enter the whole IMEI');
});
