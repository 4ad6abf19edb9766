import { memo, type ReactNode } from 'react';
import { AppText, TextSpan } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { getWeekday } from '../../domain/calendar/dates';
import type { DatedNote } from '../../domain/history/noteSearch';
import { createSnippet } from '../../domain/history/snippet';
import { detectScript } from '../../domain/text';
import { useLocale } from '../../hooks/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { FONT_FAMILIES } from '../../theme/typography';

interface NoteResultProps {
  note: DatedNote;
  terms: readonly string[];
}

export const NoteResult = memo(function NoteResult({ note: { date, text }, terms }: NoteResultProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const locale = useLocale();
  const title = `${locale.formatWeekday(getWeekday(date), 'long')}, ${locale.formatHebrewDate(date)}`;
  const parts = createSnippet(text, terms);
  // AppText detects the script of a string child only, and a snippet is made of spans.
  const script = detectScript(text) ?? locale.script;
  const fonts = FONT_FAMILIES[script];
  return (
    <Touchable
      aria-label={`${title}, ${parts.map((part) => part.text).join('')}`}
      onPress={() => navigation.navigate('HistoryDay', { date })}
      style={styles.row}
    >
      <Card style={styles.card}>
        <AppText variant="captionStrong" color="accent">
          {title}
        </AppText>
        <AppText
          numberOfLines={4}
          style={{ fontFamily: fonts.regular, writingDirection: script === 'hebrew' ? 'rtl' : 'ltr' }}
        >
          {parts.map((part, index) => (
            <TextSpan key={index} style={part.isMatch && [styles.match, { fontFamily: fonts.strong }]}>
              {part.text}
            </TextSpan>
          ))}
        </AppText>
      </Card>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { marginBottom: spacing.sm },
  card: { gap: spacing.xs, paddingVertical: spacing.md, borderRadius: radius.row },
  match: { color: colors.pointsText, backgroundColor: colors.pointsContainer },
}));
