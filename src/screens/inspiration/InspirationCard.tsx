import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/Touchable';
import { getDailyQuote } from '../../domain/dailyQuote';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DailyQuoteCard } from './DailyQuoteCard';
import { QuoteText } from './QuoteText';

export function InspirationCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <DailyQuoteCard title={t('inspiration.title')} date={today}>
      <Touchable accessibilityHint={t('inspiration.openHint')} onPress={() => navigation.navigate('Inspiration')}>
        <QuoteText quote={getDailyQuote(today)} />
      </Touchable>
    </DailyQuoteCard>
  );
}
