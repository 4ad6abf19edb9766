import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PointsBadge } from '../../components/PointsBadge';
import type { LibraryGoal } from '../../content/goalLibrary';
import { SHABBAT, WEEKDAYS, type Weekday } from '../../domain/calendar/dates';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { AddButton } from './AddButton';
import { useScaledWidth } from './useScaledWidth';

const MIN_TITLE_WIDTH = 140;
/** The title takes the free space of a shared line, and the actions spread only on a line of their own. */
const TITLE_FLEX_GROW = 1000;
const SUNDAY_TO_FRIDAY = WEEKDAYS.slice(0, SHABBAT);

function WeekdaysLabel({ weekdays }: { weekdays: Weekday[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekday } = useLocale();
  return (
    <View style={styles.weekdays}>
      <Icon name="calendar-clear-outline" size={13} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {weekdays.join() === SUNDAY_TO_FRIDAY.join()
          ? t('goalEditor.sundayToFriday')
          : weekdays.map((weekday) => formatWeekday(weekday, 'long')).join(', ')}
      </AppText>
    </View>
  );
}

interface LibraryGoalRowProps {
  goal: LibraryGoal;
  isAdded: boolean;
  onAdd(): void;
}

export function LibraryGoalRow({ goal, isAdded, onAdd }: LibraryGoalRowProps): ReactNode {
  const styles = useStyles();
  const title = goal.title[useLocale().language];
  const minTitleWidth = useScaledWidth(MIN_TITLE_WIDTH);
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <View style={[styles.text, { flexBasis: minTitleWidth }]}>
        <AppText>{title}</AppText>
        {goal.weekdays && <WeekdaysLabel weekdays={goal.weekdays} />}
      </View>
      <View style={styles.actions}>
        <PointsBadge points={goal.points} />
        <AddButton title={title} isAdded={isAdded} onAdd={onAdd} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The actions wrap below a title that they would leave too narrow.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  text: { flexGrow: TITLE_FLEX_GROW, paddingVertical: spacing.xs },
  weekdays: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  actions: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
