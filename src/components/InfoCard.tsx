import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile, type IconTileColor } from './IconTile';

interface InfoCardProps extends PropsWithChildren {
  icon: IconName;
  color: IconTileColor;
  title: string;
  message: string;
}

/** A card that explains one thing. `children` are its controls. */
export function InfoCard({ icon, color, title, message, children }: InfoCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} color={color} />
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
