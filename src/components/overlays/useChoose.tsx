import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOverlays } from '../../hooks/useOverlays';
import { AppText } from '../AppText';
import { RadioRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface Choice<Value> {
  title: string;
  message?: string;
  options: { value: Value; label: string; leading?: ReactNode }[];
  selectedValue?: Value;
}

/** Returns a function that offers options in a sheet. It resolves to undefined when the sheet is dismissed. */
export function useChoose(): <Value extends string>(choice: Choice<Value>) => Promise<Value | undefined> {
  const { openOverlay } = useOverlays();
  return ({ title, message, options, selectedValue }) =>
    openOverlay((close) => (
      <Sheet title={title}>
        {message ? <AppText color="textSecondary">{message}</AppText> : null}
        <View role="radiogroup" aria-label={title}>
          {options.map(({ value, label, leading }) => (
            <RadioRow
              key={value}
              title={label}
              leading={leading}
              isSelected={value === selectedValue}
              onPress={() => close(value)}
            />
          ))}
        </View>
      </Sheet>
    ));
}
