import { screen } from '@testing-library/react-native';
import { createPhoneWithDraft, resumeDraft } from '../support/draftFactories';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { findDeviceRow } from '../support/inventoryFactories';
import { renderApp, restartApp } from '../support/renderApp';

const NOTICE_TITLE = '1 phone just enrolled';

test('keeps the notice of an unseen confirmation across a restart', async () => {
  const phone = await createPhoneWithDraft();
  await renderApp(phone);
  await expectText('Enrollment confirmed');

  await restartApp(phone);

  await expectText(NOTICE_TITLE);
});

test('removes the notice once the user has seen the confirmed devices', async () => {
  await renderApp(await createPhoneWithDraft());
  await pressButton(NOTICE_TITLE);
  await expectText('Just enrolled');

  await pressButton('Back');

  await screen.findByRole('tab', { name: 'Inventory' });
  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});

test('shows no notice for a confirmation that opened its device', async () => {
  const { draft } = await resumeDraft();
  await pressButton('Submit');
  await expectText('Connect it before handing it over');
  await pressButton('Back');

  await pressControl('tab', 'Inventory');

  await findDeviceRow(draft);
  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});
