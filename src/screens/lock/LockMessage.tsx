import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/metrics';

interface LockMessageProps {
  icon: IconName;
  title: string;
  message: string;
}

export function LockMessage({ icon, title, message }: LockMessageProps): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.frame}>
      <IconTile icon={icon} color="gold" size={56} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', gap: spacing.md },
});
