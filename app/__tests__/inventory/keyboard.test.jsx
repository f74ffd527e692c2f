import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { openInventory } from '../support/inventoryFactories';

test('hides the title while the keyboard is open on a short window', async () => {
  await openInventory([{}]);
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: true }));

  act(() => Dimensions.set({ window: { width: 320, height: 568, fontScale: 1, scale: 2 } }));

  expect(screen.queryByRole('heading', { name: 'Inventory' })).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Search the inventory')).toBeOnTheScreen();
});
