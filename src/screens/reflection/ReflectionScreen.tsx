import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen, ScreenFrame } from '../../components/Screen';
import { getReflectionPrompt } from '../../content/reflectionPrompts';
import type { DateKey } from '../../domain/calendar/dates';
import { isEditableDate } from '../../domain/days/editWindow';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { contentColumn, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { NoteCard } from './NoteCard';
import { NoteStatus } from './NoteStatus';
import { useNoteEditor } from './useNoteEditor';

/** Leaves room for the input above the keyboard of a small phone. */
const MAX_PROMPT_FONT_SCALE = 1.25;

function NoteEditor({ date, onBack }: { date: DateKey; onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language, formatWeekdayAndDate } = useLocale();
  const { text, hasUnsavedText, changeText } = useNoteEditor(date);
  const isEditable = isEditableDate(date, useToday());
  const prompt = getReflectionPrompt(date, language);

  // Midnight can move the day out of the edit window while it is on screen.
  if (!isEditable) {
    return (
      <Screen title={formatWeekdayAndDate(date)} onBack={onBack}>
        <Notice
          tone="warning"
          icon="lock-closed"
          title={t('errors.outsideEditWindow')}
          message={t(hasUnsavedText ? 'diary.reflection.closedUnsaved' : 'diary.reflection.closed')}
        />
        <NoteCard date={date} text={text.trim()} />
      </Screen>
    );
  }

  return (
    <ScreenFrame
      title={t('diary.reflection.title')}
      onBack={onBack}
      actions={<IconButton icon="checkmark" variant="primary" label={t('common.done')} onPress={onBack} />}
    >
      <View style={styles.column}>
        <Card style={styles.page}>
          <View style={styles.prompt}>
            <AppText variant="overline" color="textSecondary" maxFontSizeMultiplier={MAX_PROMPT_FONT_SCALE}>
              {formatWeekdayAndDate(date)}
            </AppText>
            <AppText variant="italic" maxFontSizeMultiplier={MAX_PROMPT_FONT_SCALE}>
              {prompt}
            </AppText>
          </View>
          <AppTextInput
            multiline
            autoFocus
            aria-label={t('diary.reflection.title')}
            accessibilityHint={prompt}
            placeholder={t('diary.reflection.placeholder')}
            value={text}
            onChangeText={changeText}
            style={styles.input}
          />
          <NoteStatus text={text} hasUnsavedText={hasUnsavedText} />
        </Card>
      </View>
    </ScreenFrame>
  );
}

export function ReflectionScreen({ navigation, route }: ScreenProps<'Reflection'>): ReactNode {
  const { date } = route.params;
  return <NoteEditor key={date} date={date} onBack={navigation.goBack} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { ...contentColumn, flex: 1, paddingTop: spacing.xs, paddingBottom: spacing.md },
  page: { flex: 1 },
  prompt: { gap: spacing.xs, paddingBottom: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  input: { flex: 1, fontSize: 17, lineHeight: 25, textAlignVertical: 'top' },
}));
