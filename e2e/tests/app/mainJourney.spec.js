import { connectSimulatedPhone } from '@tenlo/dev/simulator/simulatedPhone.js';
import { createEnrolledAccount } from '@tenlo/dev/testing/accountFactories.js';
import { generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { pressButton, signInByEmail, validatePresence } from '../../support/accountSteps.js';
import { expect, test as appTest } from '../../support/appTest.js';
import { showActiveDevices, submitEnrollment } from '../../support/enrollmentSteps.js';
import {
  confirmCommand,
  getDeviceRow,
  getStatusTag,
  readActivationCode,
} from '../../support/inventorySteps.js';

const test = appTest.extend({
  connectPhone: async ({ server }, provide) => {
    let phone;
    await provide(async (imei, activationCode) => {
      phone = await connectSimulatedPhone({ serverUrl: server.url, imei, activationCode });
      return phone;
    });
    phone?.stop();
  },
});

test('a supervisor signs in, enrolls a phone, connects it and locks it', async ({
  page,
  server,
  connectPhone,
}) => {
  const { email } = await createEnrolledAccount(server, 'supervisor');
  const device = { imei: generateImei(), customerRef: 'CR-204518' };

  await test.step('sign in and validate the store', async () => {
    await page.goto('/');
    await signInByEmail(page, server, email);
    await pressButton(page, 'Start');
    await validatePresence(page);
  });

  await test.step('enroll the phone and find it under Active', async () => {
    await submitEnrollment(page, device.imei, device.customerRef);
    await showActiveDevices(page);
    await getDeviceRow(page, device).click();
  });

  const phone = await test.step('connect the simulated phone', async () => {
    const connectedPhone = await connectPhone(device.imei, await readActivationCode(page));
    await pressButton(page, 'Done');
    return connectedPhone;
  });

  await test.step('lock it while it is offline', async () => {
    phone.setOnline(false);
    await confirmCommand(page, 'Lock');
    await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  });

  await test.step('see the lock delivered', async () => {
    phone.setOnline(true);
    await expect(page.getByText('Delivered', { exact: true })).toBeVisible();
    await expect(getStatusTag(page, 'Locked')).toBeVisible();
    expect(phone.getState().status).toBe('locked');
  });
});
