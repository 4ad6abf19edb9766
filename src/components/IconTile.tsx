import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CategoryColor } from '../domain/goals/categoryStyle';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';

const BACKGROUND_ALPHA_HEX = '24';

export type IconTileColor = CategoryColor | 'error';

interface IconTileProps {
  icon: IconName;
  color: IconTileColor;
  size?: number;
}

export function IconTile({ icon, color, size = 36 }: IconTileProps): ReactNode {
  const { colors, categoryColors } = useTheme();
  const tint = color === 'error' ? colors.error : categoryColors[color];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint + BACKGROUND_ALPHA_HEX }]}>
      <Icon name={icon} size={Math.round(size * 0.53)} tint={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.tile, alignItems: 'center', justifyContent: 'center' },
});
