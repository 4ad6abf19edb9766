import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { WeekCard } from '../../components/WeekCard';
import { SHABBAT, WEEKDAYS, type Weekday } from '../../domain/calendar/dates';
import { useLocale } from '../../hooks/useLocale';
import { MIN_TOUCH_SIZE, radius } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import type { FieldProps } from './fieldProps';

export function WeekdaysField({ value, error, onChange }: FieldProps<readonly Weekday[]>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekday } = useLocale();
  const presets: { label: string; weekdays: readonly Weekday[] }[] = [
    { label: t('goalEditor.everyDay'), weekdays: WEEKDAYS },
    { label: t('goalEditor.sundayToFriday'), weekdays: WEEKDAYS.slice(0, SHABBAT) },
    { label: formatWeekday(SHABBAT, 'long'), weekdays: [SHABBAT] },
  ];

  function toggleWeekday(toggledWeekday: Weekday): void {
    onChange(
      WEEKDAYS.filter((weekday) => (weekday === toggledWeekday ? !value.includes(weekday) : value.includes(weekday))),
    );
  }

  return (
    <Section title={t('goalEditor.days')}>
      <WeekCard>
        <View style={styles.week}>
          {WEEKDAYS.map((weekday) => {
            const isChecked = value.includes(weekday);
            return (
              <Touchable
                key={weekday}
                role="checkbox"
                aria-label={formatWeekday(weekday, 'long')}
                aria-checked={isChecked}
                onPress={() => toggleWeekday(weekday)}
                style={styles.target}
              >
                <View style={[styles.day, isChecked && styles.checked]}>
                  <AppText variant="label" color={isChecked ? 'onAccent' : 'textPrimary'} maxFontSizeMultiplier={1.3}>
                    {formatWeekday(weekday, 'narrow')}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </View>
        <ChipGroup isCentered>
          {presets.map(({ label, weekdays }) => (
            <Chip
              key={label}
              label={label}
              isMuted
              isSelected={weekdays.join() === value.join()}
              onPress={() => onChange(weekdays)}
            />
          ))}
        </ChipGroup>
      </WeekCard>
      <FieldError message={error} />
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: 'row' },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: '88%',
    maxWidth: MIN_TOUCH_SIZE,
    maxHeight: MIN_TOUCH_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
