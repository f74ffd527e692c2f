import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { radii, spacingScale } from '../../constants/tokens';
import { Notice, Touchable } from '../common';

const VISIBILITY_MS = 5000;

const TOAST_RENDERERS = { notice: (props) => <NoticeToast {...props} /> };

/** Draws the messages of `showToast`. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="notice"
      config={TOAST_RENDERERS}
      topOffset={insets.top + spacingScale.sm}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

function NoticeToast({ isVisible, text1, text2, hide, props: { tone, onPress } }) {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  if (!isVisible) return null;

  function handlePress() {
    hide();
    onPress?.();
  }

  return (
    <Touchable onPress={handlePress} style={styles.toast}>
      <Notice tone={tone} title={text1} message={text2} announcement={null} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacingScale.lg,
    borderRadius: radii.button,
    boxShadow: '0 8px 24px rgba(11, 12, 18, 0.18)',
  },
});
