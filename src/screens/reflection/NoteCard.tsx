import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { getReflectionPrompt } from '../../content/reflectionPrompts';
import type { DateKey } from '../../domain/calendar/dates';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme/metrics';

/** A whole note under its prompt, to read and copy. */
export function NoteCard({ date, text }: { date: DateKey; text: string }): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  if (text === '') return null;
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon="create" color="purple" />
        <View style={styles.titles}>
          <AppText role="heading" variant="bodyStrong">
            {t('diary.reflection.title')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {getReflectionPrompt(date, language)}
          </AppText>
        </View>
      </View>
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  text: { lineHeight: 24 },
});
