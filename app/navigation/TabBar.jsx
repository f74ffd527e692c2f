import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components/common';
import { radii, spacingScale } from '../constants/tokens';
import { createThemedStyles } from '../hooks/useTheme';

const TAB_ICONS = { Inventory: 'albums', Enroll: 'add-circle', Profile: 'person' };

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const safeAreaStyle = { paddingBottom: Math.max(insets.bottom, spacingScale.sm) };

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  function renderTab(route, index) {
    const isSelected = index === state.index;
    const color = isSelected ? 'brand' : 'hint';
    const icon = TAB_ICONS[route.name];
    const label = t(`common.tabs.${route.name}`);
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => selectTab(route)}
        style={styles.tab}
      >
        <View
          collapsable={false}
          style={[styles.indicator, isSelected && styles.selectedIndicator]}
        >
          <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
        </View>
        <Text variant="tag" color={color} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      style={[styles.bar, safeAreaStyle]}
    >
      {state.routes.map(renderTab)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: `0 -1px 0 ${colors.hairline}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacingScale.sm },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  selectedIndicator: { backgroundColor: colors.tones.brand.fill },
}));
