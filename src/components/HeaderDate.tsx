import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMainOccasion } from '../domain/calendar/occasions';
import { useSetting } from '../hooks/useJournal';
import { useLocale } from '../hooks/useLocale';
import { useToday } from '../hooks/useToday';
import { formatOccasion } from '../locales/formatOccasion';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { OccasionIcon } from './OccasionIcon';

/** Today's Hebrew date, with its occasion beside it or, when that does not fit, under it. */
export const HeaderDate = memo(function HeaderDate({ align }: { align?: 'center' }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const occasion = getMainOccasion(today, useSetting('region'));
  return (
    <View style={[styles.lines, align === 'center' && styles.centered]}>
      <AppText variant="label" color="accent" align={align} style={styles.date}>
        {locale.formatHebrewDate(today)}
      </AppText>
      <View accessible role="group" aria-label={formatOccasion(t, locale, occasion)} style={styles.occasion}>
        <OccasionIcon kind={occasion.kind} size={11} />
        <AppText variant="caption" color="textSecondary" style={styles.name}>
          {formatOccasion(t, locale, occasion, 'short')}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  lines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-end',
    columnGap: spacing.sm,
    // A second line extends into the header's padding and the title's leading, instead of moving the content down.
    minHeight: 27,
    marginTop: -spacing.sm,
    marginBottom: -1,
  },
  centered: { justifyContent: 'center', alignContent: 'center', marginTop: 0 },
  date: { lineHeight: 16 },
  occasion: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1, fontSize: 12, lineHeight: 14 },
});
