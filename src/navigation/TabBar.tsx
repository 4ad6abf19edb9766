import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useLocale } from '../hooks/useLocale';
import { useTimedValue } from '../hooks/useTimedValue';
import { contentColumn, durationMs, radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import type { TabParamList } from './routes';

const TABS = {
  Today: { icon: 'sunny', labelKey: 'common.today' },
  Progress: { icon: 'stats-chart', labelKey: 'progress.title' },
  Library: { icon: 'library', labelKey: 'library.title' },
  Settings: { icon: 'options', labelKey: 'settings.title' },
} as const;

const PILL_HEIGHT = 30;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { directionSign } = useLocale();
  const tabWidth = Math.min(useWindowDimensions().width, contentColumn.maxWidth) / state.routes.length;
  const position = useTimedValue(state.index, durationMs.normal);
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * tabWidth * directionSign }],
  }));
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'} style={styles.tabs}>
        <Animated.View style={[styles.pillSlot, { width: tabWidth }, pillStyle]}>
          <View style={styles.pill} />
        </Animated.View>
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          const selectTab = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={21} color={color} />
              </View>
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  tabs: { ...contentColumn, flexDirection: 'row', paddingHorizontal: 0 },
  pillSlot: { position: 'absolute', top: 0, start: 0, alignItems: 'center' },
  pill: { width: 56, height: PILL_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.accentContainer },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  icon: { height: PILL_HEIGHT, justifyContent: 'center' },
  label: { fontSize: 12 },
}));
