import { connectSimulatedPhone } from '@tenlo/dev/simulator/simulatedPhone.js';
import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { enrollDevice, issueActivationCode } from '@tenlo/dev/testing/deviceFactories.js';
import { expect, test as backOfficeTest } from './backOfficeTest.js';

export const test = backOfficeTest.extend({
  /** Lucía Ortega, signed in to the app at the first store. */
  supervisor: async ({ server }, provide) => {
    await provide(await signInAs(server, 'supervisor', { name: 'Lucía Ortega' }));
  },

  /** An active device whose phone has not connected. */
  device: async ({ supervisor }, provide) => {
    await provide(await enrollDevice(supervisor));
  },

  openDevice: async ({ openPage, device }, provide) => {
    await provide(() => openPage(`/devices/${device.id}`));
  },

  /** Connects a simulated phone to `device`, with `code` or with a new activation code. */
  connectPhone: async ({ server, supervisor, device }, provide) => {
    let phone;
    await provide(async (code) => {
      const activationCode = code ?? (await issueActivationCode(supervisor, device));
      phone = await connectSimulatedPhone({
        serverUrl: server.url,
        imei: device.imei,
        activationCode,
      });
      return phone;
    });
    phone?.stop();
  },
});

export { expect };
