import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacingScale } from '../../constants/tokens';
import { useIsVeryShortWindow } from '../../hooks/useIsShortWindow';
import { createThemedStyles } from '../../hooks/useTheme';

// The room that the keyboard leaves under the caret: for the rest of the field and its hint, or also
// for a notice or a first result.
const CARET_CLEARANCES = { field: 64, result: 136 };

/**
 * A page inside the safe area. `header` stays at the top, and `footer` at the bottom or above the
 * keyboard; with very large text the footer scrolls instead. `background` is drawn edge to edge.
 * `keepVisible` is `field` or `result`. A screen with its own list passes `scrollable={false}` and
 * gets a bare container.
 */
export function Screen({
  header,
  footer,
  background,
  scrollable = true,
  centered,
  keepVisible = 'field',
  contentStyle,
  children,
  ...scrollViewProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const isFooterInline = useIsVeryShortWindow() && scrollable;
  const hasPinnedFooter = Boolean(footer) && !isFooterInline;
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  // With no pinned footer, the content scrolls under the home bar and ends above it.
  const contentInset = scrollable && !hasPinnedFooter ? bottomInset : 0;
  const safeAreaStyle = { paddingTop: insets.top, paddingBottom: bottomInset - contentInset };
  const contentInsetStyle = { paddingBottom: spacingScale.lg + contentInset };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {background}
      {header}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(hasPinnedFooter ? footerHeight : 0) + CARET_CLEARANCES[keepVisible]}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            contentInsetStyle,
            centered && styles.centered,
            contentStyle,
          ]}
          {...scrollViewProps}
        >
          {children}
          {footer && isFooterInline && <View style={styles.inlineFooter}>{footer}</View>}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {hasPinnedFooter && (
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
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.xs,
  },
  centered: { justifyContent: 'center' },
  inlineFooter: { gap: 10, marginTop: 'auto' },
  footer: {
    gap: 10,
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.sm,
    paddingBottom: spacingScale.md,
    backgroundColor: colors.page,
  },
}));
