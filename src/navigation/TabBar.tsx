import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useSelectionHandler } from '../hooks/useSelectionHandler';
import { strings } from '../i18n';
import { createStyles } from '../theme/createStyles';
import { radii, sizes } from '../theme/tokens';
import type { TabParams } from './routes';
import { useSelectedDayStore } from './selectedDay';

type TabName = keyof TabParams;

const ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Today: { active: 'today', inactive: 'today-outline' },
  Journal: { active: 'book', inactive: 'book-outline' },
  Trends: { active: 'bar-chart', inactive: 'bar-chart-outline' },
  Settings: { active: 'settings', inactive: 'settings-outline' },
};

interface TabButtonProps {
  name: TabName;
  routeKey: string | undefined;
  isActive: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({
  name,
  routeKey,
  isActive,
  navigation,
}: TabButtonProps) {
  const styles = useStyles();
  const color = isActive ? 'primary' : 'textMuted';
  const selectedDayStore = useSelectedDayStore();
  const selectTab = useSelectionHandler(() => {
    if (name === 'Today') selectedDayStore.setState({ date: undefined });
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  });
  return (
    <Touchable
      label={strings.common.tabs[name]}
      role="tab"
      aria-selected={isActive}
      onPress={selectTab}
      style={styles.tab}
    >
      <Icon
        name={ICONS[name][isActive ? 'active' : 'inactive']}
        color={color}
        size={23}
      />
      <Text variant="tab" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {strings.common.tabs[name]}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const selectedDayStore = useSelectedDayStore();
  const activeRoute = state.routes[state.index];

  // The meal is added to the day that Today shows, if Today is the active tab.
  const openAddMeal = useSelectionHandler(() =>
    navigation.navigate(
      'AddMeal',
      activeRoute?.name === 'Today' ? selectedDayStore.getState() : undefined,
    ),
  );

  const renderTab = (name: TabName) => (
    <TabButton
      name={name}
      routeKey={state.routes.find((route) => route.name === name)?.key}
      isActive={activeRoute?.name === name}
      navigation={navigation}
    />
  );

  return (
    <View style={styles.container}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {renderTab('Today')}
        {renderTab('Journal')}
        <View style={styles.tab} />
        {renderTab('Trends')}
        {renderTab('Settings')}
      </View>
      <Touchable label={strings.common.tabs.add} onPress={openAddMeal} style={styles.add}>
        <Icon name="add" color="onPrimary" size={32} />
      </Touchable>
    </View>
  );
}

const ADD_BUTTON_OVERHANG = 14;

const useStyles = createStyles(({ colors, shadows }) => ({
  // The container includes the overhang, because touches outside a parent are unreliable.
  container: {
    marginTop: -ADD_BUTTON_OVERHANG,
    paddingTop: ADD_BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  add: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: sizes.centerTab,
    height: sizes.centerTab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.centerTab,
  },
}));
