import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';

export function AddedLabel(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <Icon name="checkmark" size={18} color="success" />
      <AppText variant="label" color="success">
        {t('goalLibrary.added')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the button that it replaces, so that the row keeps its height.
  label: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
