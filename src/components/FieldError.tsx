import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  message: { flexShrink: 1 },
});
