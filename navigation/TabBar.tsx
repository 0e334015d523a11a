import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { layout } from '../constants/layout';
import { radii, TAB_BAR_HEIGHT, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { useDueReminderCount } from '../hooks/useTasks';

// Home is a route of the tab navigator too, but the header leads to it rather than a tab.
const TABS = [
  { route: 'Tasks', icon: 'checkmark-circle', titleKey: 'tasks.title' },
  { route: 'Calendar', icon: 'calendar', titleKey: 'calendar.title' },
  { route: 'Shopping', icon: 'cart', titleKey: 'shopping.title' },
  { route: 'Recipes', icon: 'restaurant', titleKey: 'recipes.title' },
  { route: 'More', icon: 'ellipsis-horizontal-circle', titleKey: 'more.title' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const dueReminderCount = useDueReminderCount();

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, icon, titleKey }) => {
          const isSelected = state.routes[state.index]?.name === route;
          const color = isSelected ? 'accent' : 'secondaryText';
          const badgeCount = route === 'Tasks' ? dueReminderCount : 0;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={isSelected}
              aria-label={badgeCount > 0 ? t('tasks.tabWithReminders', { count: badgeCount }) : t(titleKey)}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.iconPill, isSelected && styles.selectedPill]}>
                <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
                <CountBadge count={badgeCount} style={styles.badge} />
              </View>
              <AppText variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {t(titleKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
    tabs: { ...layout.centered, flexDirection: 'row' },
    tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: TAB_BAR_HEIGHT },
    iconPill: { width: 54, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radii.band },
    selectedPill: { backgroundColor: colors.accentFill },
    badge: { top: -3, right: 4 },
  });
}
