import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppTextInput } from '../../components/AppTextInput';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { MAX_QUESTION_LENGTH } from '../../domain/help/helpContent';
import { radius, spacing } from '../../theme/metrics';

export function QuestionField({ onSubmit }: { onSubmit(question: string): void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const question = text.trim();

  function submitQuestion(): void {
    if (question === '') return;
    onSubmit(question);
    setText('');
  }

  return (
    <View style={styles.row}>
      <Card style={styles.field}>
        <AppTextInput
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitQuestion}
          placeholder={t('help.placeholder')}
          aria-label={t('help.placeholder')}
          maxLength={MAX_QUESTION_LENGTH}
          enterKeyHint="send"
          style={styles.input}
        />
      </Card>
      <IconButton
        icon="arrow-up"
        variant="primary"
        label={t('help.send')}
        isDisabled={question === ''}
        onPress={submitQuestion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1, paddingVertical: 0, borderRadius: radius.pill },
  input: { minHeight: 46 },
});
