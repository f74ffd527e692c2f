import { createEnrolledAccount } from '@tenlo/dev/testing/accountFactories.js';
import { expectText, pressButton } from '../support/interactions';
import { createSignedInPhone, renderApp } from '../support/renderApp';

// React logs the error that the boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('recovers from a render error on Restart', async () => {
  const phone = await createSignedInPhone({ createEmployee: createEnrolledAccount });
  const restoreStores = phone.proxy.stubResponses('GET /stores', 200, { stores: [null] });
  await renderApp(phone);
  await expectText('Something went wrong');
  restoreStores();

  await pressButton('Restart Tenlo');

  await expectText('Plaza Centro');
});
