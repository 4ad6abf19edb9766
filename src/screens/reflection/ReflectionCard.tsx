import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { getReflectionPrompt } from '../../content/reflectionPrompts';
import type { DateKey } from '../../domain/calendar/dates';
import { getNoteText } from '../../domain/days/dayNotes';
import { isEditableDate } from '../../domain/days/editWindow';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { useDayPart, useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/metrics';
import { NoteCard } from './NoteCard';
import { useUnsavedNoteDate } from './useNoteDraft';

const TITLE_KEYS = { morning: 'today', afternoon: 'today', evening: 'tonight', night: 'tonight' } as const;

/** Leads back to unsaved text that the lock interrupted. */
function NoteDraftNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const date = useUnsavedNoteDate();
  if (date === undefined) return null;
  return (
    <Notice icon="create" title={t('diary.reflection.draft')}>
      <Button isCompact label={t('today.draft.resume')} onPress={() => navigation.navigate('Reflection', { date })} />
    </Notice>
  );
}

/** Shows the day's prompt, or the start of its note, and opens the editor. Outside the edit window it is read-only. */
export function ReflectionCard({ date }: { date: DateKey }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { language } = useLocale();
  const today = useToday();
  const dayPart = useDayPart();
  const text = useJournal((journal) => getNoteText(journal, date));
  if (!isEditableDate(date, today)) return <NoteCard date={date} text={text} />;

  const title = t(`diary.reflection.${date === today ? TITLE_KEYS[dayPart] : 'title'}`);
  const preview = text.replace(/\s+/g, ' ') || getReflectionPrompt(date, language);
  return (
    <>
      <NoteDraftNotice />
      <Touchable aria-label={`${title}, ${preview}`} onPress={() => navigation.navigate('Reflection', { date })}>
        <Card style={styles.card}>
          <IconTile icon="create" color="purple" />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={text ? 2 : undefined}>
              {preview}
            </AppText>
          </View>
          {text !== '' && <Icon name="checkmark-circle" size={22} color="success" />}
        </Card>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
