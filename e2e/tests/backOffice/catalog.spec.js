import { BLOCKLISTED_IMEI, UNKNOWN_MODEL_IMEI, buildImei } from '@tenlo/dev/demo/demoCompanies.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { formatImei, getTac } from '@tenlo/domain/imei';
import { expect, test } from '../../support/backOffice/deviceTest.js';
import {
  chooseMenuItem,
  clickButton,
  fillFields,
  getRow,
  submitDialog,
} from '../../support/backOffice/steps.js';

const GALAXY_A15_IMEI = buildImei(1);

function checkEligibility(employee, imei) {
  return requireSuccess(employee.post('/eligibility', { imei }));
}

test('a new model is one row with all its TACs', async ({ page, dialog, openPage }) => {
  await openPage('/models');
  await clickButton(page, 'Add model');
  await fillFields(dialog, { Brand: 'Oppo', Model: 'A60', TACs: '86123407\n86123507' });

  await submitDialog(dialog, 'Add');

  await expect(getRow(page, 'A60')).toHaveText(/86123407.*86123507/);
});

test('a refused TAC added to a model makes its phone eligible', async ({
  page,
  dialog,
  openPage,
  supervisor,
}) => {
  await checkEligibility(supervisor, UNKNOWN_MODEL_IMEI);
  await openPage('/models');
  await clickButton(page, 'Add to a model');
  await fillFields(dialog, { Model: 'a15' });
  await dialog.getByRole('radio', { name: 'Samsung Galaxy A15' }).click();

  await submitDialog(dialog, 'Add');

  expect(await checkEligibility(supervisor, UNKNOWN_MODEL_IMEI)).toEqual({
    eligible: true,
    brand: 'Samsung',
    model: 'Galaxy A15',
  });
});

test('a removed model can no longer be enrolled', async ({
  page,
  dialog,
  openPage,
  supervisor,
}) => {
  await openPage('/models');
  await chooseMenuItem(page, 'Actions for Samsung Galaxy A15', 'Remove model');

  await submitDialog(dialog, 'Remove model');

  expect(await checkEligibility(supervisor, GALAXY_A15_IMEI)).toMatchObject({
    reason: 'unknown_model',
  });
});

test("removing a model's only TAC says that the model is no longer supported", async ({
  page,
  dialog,
  openPage,
}) => {
  await openPage('/models');
  await chooseMenuItem(page, 'Actions for Samsung Galaxy A15', 'View or remove TACs');
  await clickButton(dialog, `Remove ${getTac(GALAXY_A15_IMEI)}`);

  await clickButton(dialog, 'Remove');

  await expect(dialog).toContainText('it is no longer supported');
});

test('a blocklisted IMEI can no longer be enrolled', async ({
  page,
  dialog,
  openPage,
  supervisor,
}) => {
  await openPage('/blocklist');
  await clickButton(page, 'Add IMEI');
  await fillFields(dialog, { IMEI: `IMEI: ${formatImei(GALAXY_A15_IMEI)}` });

  await submitDialog(dialog, 'Add');

  expect(await checkEligibility(supervisor, GALAXY_A15_IMEI)).toMatchObject({
    reason: 'blocklisted',
  });
});

test('an IMEI removed from the blocklist is eligible again', async ({
  page,
  dialog,
  openPage,
  supervisor,
}) => {
  await openPage('/blocklist');
  await clickButton(page, `Remove ${formatImei(BLOCKLISTED_IMEI)}`);

  await submitDialog(dialog, 'Remove');

  expect(await checkEligibility(supervisor, BLOCKLISTED_IMEI)).toMatchObject({ eligible: true });
});
