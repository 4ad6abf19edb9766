import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { getDailyQuote } from '../../domain/dailyQuote';
import { addDays } from '../../domain/calendar/dates';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { nightTheme } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { ThemeContext } from '../../theme/ThemeContext';
import { OpenInReaderButton } from '../reader/OpenInReaderButton';
import { DailyQuoteCard } from './DailyQuoteCard';
import { QuoteText } from './QuoteText';
import { SunriseBackground } from './SunriseBackground';

/** Covers the longest run of rest days, on which the user does not open the app. */
const EARLIER_DAY_OFFSETS = [-1, -2, -3];

export function InspirationScreen({ navigation }: ScreenProps<'Inspiration'>): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayAndDate } = useLocale();
  const today = useToday();
  const quote = getDailyQuote(today);
  const earlierDates = EARLIER_DAY_OFFSETS.map((offset) => addDays(today, offset));
  return (
    <Screen title={t('inspiration.title')} onBack={navigation.goBack}>
      <ThemeContext value={nightTheme}>
        <View style={styles.featuredQuote}>
          <SunriseBackground />
          <QuoteText isLarge quote={quote} />
        </View>
      </ThemeContext>
      <Button
        icon="share-outline"
        label={t('share.action')}
        onPress={() => navigation.navigate('Share', { subject: 'quote', date: today })}
      />
      <OpenInReaderButton segmentRef={quote.ref} />
      <Section variant="section" title={t('inspiration.earlierDays')}>
        {earlierDates.map((date) => (
          <DailyQuoteCard key={date} title={formatWeekdayAndDate(date)} date={date}>
            <QuoteText quote={getDailyQuote(date)} />
          </DailyQuoteCard>
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  featuredQuote: {
    minHeight: 320,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 48,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: nightTheme.colors.background,
  },
});
