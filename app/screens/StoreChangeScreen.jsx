import { StoreSelectionScreen } from './StoreSelectionScreen';

export function StoreChangeScreen({ navigation }) {
  // A slow validation can finish after the user has already gone back.
  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return <StoreSelectionScreen onClose={closeScreen} />;
}
