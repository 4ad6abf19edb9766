import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { DateKey } from '../../domain/calendar/dates';
import { findFocus } from '../../domain/focus/monthlyFocus';
import { getHebrewMonth } from '../../domain/calendar/hebrewCalendar';
import { useJournal } from '../../hooks/useJournal';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

/** Marks the category that is the focus of the month of `date`. */
export function FocusBadge({ categoryId, date }: { categoryId: string; date: DateKey }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const month = getHebrewMonth(date);
  const isFocus = useJournal((journal) => findFocus(journal, month)?.categoryId === categoryId);
  if (!isFocus) return null;
  return (
    <View style={styles.badge}>
      <Icon name="compass" size={14} color="accent" />
      <AppText variant="captionStrong" color="accent" maxFontSizeMultiplier={1.2}>
        {t('focus.badge')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.accentContainer,
  },
}));
