import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { expect, test as backOfficeTest } from './backOfficeTest.js';

export const test = backOfficeTest.extend({
  /** Mateo Ruiz, signed in to the app at the first store. */
  associate: async ({ server }, provide) => {
    await provide(await signInAs(server, 'associate', { name: 'Mateo Ruiz' }));
  },
});

export function readAccess(employee) {
  return requireSuccess(employee.get('/me'));
}

export { expect };
