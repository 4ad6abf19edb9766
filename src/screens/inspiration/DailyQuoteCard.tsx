import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import type { DateKey } from '../../domain/calendar/dates';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/metrics';

interface DailyQuoteCardProps extends PropsWithChildren {
  title: string;
  date: DateKey;
}

/** A titled card around the quote of `date`, with a button that shares it. */
export function DailyQuoteCard({ title, date, children }: DailyQuoteCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          variant="plain"
          icon="share-outline"
          label={t('inspiration.share')}
          onPress={() => navigation.navigate('Share', { subject: 'quote', date })}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
  title: { flex: 1 },
});
