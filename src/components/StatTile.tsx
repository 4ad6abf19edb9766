import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useLocale';
import type { ColorName } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface StatTileProps {
  icon: IconName;
  iconColor: ColorName;
  value: number;
  label: string;
}

export function StatTile({ icon, iconColor, value, label }: StatTileProps): ReactNode {
  const formattedValue = useLocale().formatNumber(value);
  return (
    <Card accessible role="group" aria-label={`${label}: ${formattedValue}`} style={styles.tile}>
      <View style={styles.icon}>
        <Icon name={icon} color={iconColor} />
      </View>
      <AppText variant="number">{formattedValue}</AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

/** Lays up to three tiles side by side, and wraps them when their labels do not fit. */
export function StatTileRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '29%', gap: 0, padding: spacing.md, borderRadius: radius.row },
  icon: { alignSelf: 'flex-start', marginBottom: spacing.xs },
});
