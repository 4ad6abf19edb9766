import type { ReactNode } from 'react';
import { AppText } from '../../src/components/AppText';
import type { TimeInputProps, TimePicker } from '../../src/services/timePicker';
import { radius, spacing } from '../../src/theme/metrics';
import { useTheme } from '../../src/theme/ThemeContext';

interface NumberSelectProps {
  label: string;
  optionCount: number;
  value: string;
  onChange(value: string): void;
}

function NumberSelect({ label, optionCount, value, onChange }: NumberSelectProps): ReactNode {
  const { colors } = useTheme();
  const options = Array.from({ length: optionCount }, (_, index) => String(index).padStart(2, '0'));
  return (
    <AppText variant="section">
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          appearance: 'none',
          width: 104,
          height: 88,
          border: 0,
          borderRadius: radius.row,
          font: 'inherit',
          fontSize: 44,
          textAlign: 'center',
          color: colors.accent,
          backgroundColor: colors.accentContainer,
        }}
      >
        {options.map((option) => (
          <option key={option} style={{ fontSize: 18 }}>
            {option}
          </option>
        ))}
      </select>
    </AppText>
  );
}

function SelectInput({ time, onChange }: TimeInputProps): ReactNode {
  const [hour = '', minute = ''] = time.split(':');
  return (
    <div dir="ltr" style={{ display: 'flex', alignItems: 'center', gap: spacing.md, paddingBlock: spacing.xl }}>
      <NumberSelect label="Hour" optionCount={24} value={hour} onChange={(value) => onChange(`${value}:${minute}`)} />
      <AppText variant="section">:</AppText>
      <NumberSelect label="Minute" optionCount={60} value={minute} onChange={(value) => onChange(`${hour}:${value}`)} />
    </div>
  );
}

export const browserTimePicker: TimePicker = {
  presentation: 'inline',
  Input: SelectInput,
  uses24HourClock: () => true,
};
