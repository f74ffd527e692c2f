import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { registerApp } from '../../registerApp';
import { createPhone } from '../support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('keeps one store when the root component is remounted', async () => {
  const { services } = await createPhone();
  registerApp(services);
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  await screen.findAllByRole('heading');

  screen.unmount();
  render(<RootComponent />);
  await screen.findAllByRole('heading');

  const readKeys = services.keyValueStorage.getItem.mock.calls.flat();
  expect(readKeys.filter((key) => key === 'tenlo:drafts')).toHaveLength(1);
});
