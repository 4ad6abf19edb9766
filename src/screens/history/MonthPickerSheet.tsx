import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/overlays/Sheet';
import { Section } from '../../components/Section';
import { isSameMonth, type HebrewMonth } from '../../domain/calendar/hebrewCalendar';
import { listMonthsInRange, type MonthRange } from '../../domain/history/history';
import { useLocale } from '../../hooks/useLocale';

interface MonthPickerSheetProps {
  range: MonthRange;
  selectedMonth: HebrewMonth;
  onSelect(month: HebrewMonth): void;
}

/** Reaches any month of `range` in two taps: its year, then its name. */
export function MonthPickerSheet({ range, selectedMonth, onSelect }: MonthPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumeral, formatMonthName } = useLocale();
  const [selectedYear, setSelectedYear] = useState(selectedMonth.hebrewYear);
  const { firstMonth, lastMonth } = range;
  const yearCount = lastMonth.hebrewYear - firstMonth.hebrewYear + 1;
  const years = Array.from({ length: yearCount }, (_, index) => firstMonth.hebrewYear + index);
  return (
    <Sheet
      title={t('diary.month.choose')}
      footer={<Button variant="secondary" label={t('diary.month.current')} onPress={() => onSelect(lastMonth)} />}
    >
      <Section title={t('diary.month.yearLabel')}>
        <ChipGroup label={t('diary.month.yearLabel')}>
          {years.map((year) => (
            <Chip
              key={year}
              isMuted
              showsCheckmark={false}
              label={formatNumeral(year)}
              isSelected={year === selectedYear}
              onPress={() => setSelectedYear(year)}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('diary.month.monthLabel')}>
        <ChipGroup label={t('diary.month.monthLabel')}>
          {listMonthsInRange(selectedYear, range).map((month) => (
            <Chip
              key={month.hebrewMonth}
              isMuted
              label={formatMonthName(month)}
              isSelected={isSameMonth(month, selectedMonth)}
              onPress={() => onSelect(month)}
            />
          ))}
        </ChipGroup>
      </Section>
    </Sheet>
  );
}
