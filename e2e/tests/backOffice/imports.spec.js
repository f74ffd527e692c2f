import { buildImei } from '@tenlo/dev/demo/demoCompanies.js';
import { getTac } from '@tenlo/domain/imei';
import { expect, test } from '../../support/backOffice/backOfficeTest.js';
import {
  chooseCsvFile,
  clickButton,
  getRow,
  getToast,
  importCsv,
  readDownload,
} from '../../support/backOffice/steps.js';

const GALAXY_A15_IMEI = buildImei(1);

test('an import reports its new and repeated TACs', async ({ page, openPage }) => {
  await openPage('/models');

  await importCsv(page, [
    'tac,brand,model',
    '86123407,Oppo,A60',
    `${getTac(GALAXY_A15_IMEI)},Samsung,Galaxy A15`,
  ]);

  await expect(getToast(page)).toHaveText(/1 TAC imported.*1 was already on the list/);
});

test('an import names a TAC that stays with another model', async ({ page, dialog, openPage }) => {
  await openPage('/models');

  await importCsv(page, ['tac,brand,model', `${getTac(GALAXY_A15_IMEI)},Oppo,A60`]);

  await expect(dialog.getByRole('listitem')).toHaveText([/^Line 2.*stays with Samsung Galaxy A15/]);
});

test('a failed import names the line and cause of each error', async ({
  page,
  dialog,
  openPage,
}) => {
  await openPage('/blocklist');

  await importCsv(page, ['IMEI', GALAXY_A15_IMEI, '3.50003E+14', '490154203237519']);

  await expect(dialog.getByRole('listitem')).toHaveText([
    /^Line 3The spreadsheet rounded/,
    /^Line 4One of this IMEI’s digits is wrong/,
  ]);
});

test("choosing another file clears the previous file's errors", async ({
  page,
  dialog,
  openPage,
}) => {
  await openPage('/blocklist');
  await importCsv(page, ['IMEI', '490154203237519']);
  await expect(dialog.getByRole('alert')).toBeVisible();

  await chooseCsvFile(page, ['IMEI', GALAXY_A15_IMEI]);

  await expect(dialog.getByRole('alert')).toBeHidden();
});

test('a row added to the downloaded template is imported', async ({ page, dialog, openPage }) => {
  await openPage('/models');
  await clickButton(page, 'Import CSV');
  const template = await readDownload(page, () => dialog.getByRole('link').click());
  await clickButton(dialog, 'Cancel');

  await importCsv(page, [template, '86123407,Oppo,A60']);

  await expect(getRow(page, 'A60')).toBeVisible();
});
