import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';

interface AddButtonProps {
  /** The title of the goal or package, for screen readers. */
  title: string;
  isAdded: boolean;
  onAdd(): void;
}

/** "Add", which becomes the label "Added". */
export function AddButton({ title, isAdded, onAdd }: AddButtonProps): ReactNode {
  const { t } = useTranslation();
  if (!isAdded) {
    return (
      <Button isCompact variant="secondary" label={t('goalLibrary.add')} accessibilityHint={title} onPress={onAdd} />
    );
  }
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
