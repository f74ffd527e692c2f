import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacingScale } from '../../constants/tokens';
import { createThemedStyles } from '../../hooks/useTheme';

// Keeps the lower half of a focused field, and the hint or error under it, above the footer.
const CARET_CLEARANCE = 64;

/**
 * A page inside the safe area. `header` stays at the top, and `footer` at the bottom or above the
 * keyboard. `background` is drawn edge to edge. A screen with its own list passes
 * `scrollable={false}` and gets a bare container.
 */
export function Screen({
  header,
  footer,
  background,
  scrollable = true,
  centered,
  contentStyle,
  children,
  ...scrollViewProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const safeAreaStyle = { paddingTop: insets.top, paddingBottom: bottomInset };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {background}
      {header}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[styles.content, centered && styles.centered, contentStyle]}
          {...scrollViewProps}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacingScale.md,
    padding: spacingScale.lg,
    paddingTop: spacingScale.xs,
  },
  centered: { justifyContent: 'center' },
  footer: {
    gap: 10,
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.sm,
    paddingBottom: spacingScale.md,
    backgroundColor: colors.page,
  },
}));
