import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { joinSentences } from './joinSentences';

/** Shows a transient message over any screen, and reads it to screen reader users. */
export function showToast({ tone = 'success', title, message, onPress }) {
  Toast.show({ type: 'notice', text1: title, text2: message, props: { tone, onPress } });
  AccessibilityInfo.announceForAccessibility(joinSentences(title, message));
}
