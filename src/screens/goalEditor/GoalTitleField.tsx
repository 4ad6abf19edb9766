import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/TextField';
import { MAX_GOAL_TITLE_LENGTH } from '../../domain/journal/limits';
import { spacing } from '../../theme/metrics';
import type { FieldProps } from './fieldProps';

interface GoalTitleFieldProps extends FieldProps<string> {
  label: string;
  autoFocus?: boolean;
}

/** The field grows, so that a long title can be read whole. A pasted line break becomes a space. */
export function GoalTitleField({ onChange, ...fieldProps }: GoalTitleFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      variant="cardTitle"
      placeholder={t('goalEditor.titlePlaceholder')}
      maxCodePoints={MAX_GOAL_TITLE_LENGTH}
      onChangeText={(title) => onChange(title.replace(/[\r\n]+/g, ' '))}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 54, paddingVertical: spacing.lg },
});
