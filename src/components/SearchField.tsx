import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { AppTextInput } from './AppTextInput';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.field}>
      <Icon name="search" color="textSecondary" />
      <AppTextInput
        {...props}
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton icon="close" variant="plain" label={t('common.clear')} onPress={() => props.onChangeText('')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 0,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radius.pill,
  },
  input: { flex: 1, minHeight: 48 },
});
