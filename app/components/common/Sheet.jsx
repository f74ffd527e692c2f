import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion, radii, sizes, spacingScale } from '../../constants/tokens';
import { useSheetMotion } from '../../hooks/useSheetMotion';
import { createThemedStyles } from '../../hooks/useTheme';
import { Introduction } from './Introduction';

/**
 * A bottom sheet that a drag, the backdrop or Android's Back closes. It hides and unmounts its
 * children while another screen covers its own, so the component that renders it holds any typed
 * text. iOS presents one modal at a time: swap a sheet's content instead of opening a second one.
 */
export function Sheet({ visible, onClose, icon, tone, title, message, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const isOpen = useIsFocused() && visible;
  const { isMounted, dragGesture, backdropStyle, slideStyle } = useSheetMotion(isOpen, onClose);

  if (!isMounted) return null;

  const safeAreaStyle = { marginTop: insets.top + spacingScale.sm, paddingBottom: insets.bottom };

  // A sheet's field is its last child. The keyboard shortens the scroll view, and typing can
  // lengthen the field.
  function scrollToField() {
    if (KeyboardController.isVisible()) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.container}
        >
          <Animated.View style={[styles.backdrop, backdropStyle]}>
            <Pressable
              role="button"
              aria-label={t('common.close')}
              onPress={() => onClose()}
              style={styles.backdropButton}
            />
          </Animated.View>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, !isOpen && styles.closing, safeAreaStyle, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.dragArea}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            <ScrollView
              ref={scrollRef}
              onLayout={scrollToField}
              onContentSizeChange={scrollToField}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Introduction
                icon={icon}
                tone={tone}
                title={title}
                titleVariant="heading"
                message={message}
              />
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        <EntryTouchBlocker />
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Takes the second tap of a double tap, which would otherwise close or confirm the new sheet. */
function EntryTouchBlocker() {
  const [hasEntered, setHasEntered] = useState(false);

  // A timer, because under reduced motion the animation ends at once.
  useEffect(() => {
    const timer = setTimeout(() => setHasEntered(true), motion.sheetMs);
    return () => clearTimeout(timer);
  }, []);

  return hasEntered ? null : (
    <View collapsable={false} testID="sheet-touch-blocker" style={StyleSheet.absoluteFill} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  backdropButton: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  closing: { pointerEvents: 'none' },
  // A full touch target that overlaps the top of the content.
  dragArea: {
    zIndex: 1,
    height: sizes.touchTarget,
    marginBottom: -spacingScale.lg,
    paddingTop: 10,
    alignItems: 'center',
  },
  handle: { width: 40, height: 5, borderRadius: radii.pill, backgroundColor: colors.hairline },
  content: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.xl,
    paddingBottom: spacingScale.md,
  },
  footer: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.xl,
    paddingVertical: spacingScale.xs,
    marginBottom: spacingScale.xs,
  },
}));
