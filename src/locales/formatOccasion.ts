import type { TFunction } from 'i18next';
import type { Occasion } from '../domain/calendar/occasions';
import type { Formatters } from './formatters';

/** The `short` form omits the word "Parashat" where the language allows it. */
export function formatOccasion(
  t: TFunction,
  { formatNumeral }: Formatters,
  occasion: Occasion,
  width: 'long' | 'short' = 'long',
): string {
  switch (occasion.kind) {
    case 'holiday':
      return t(`calendar.holiday.${occasion.key}`);
    case 'roshChodesh':
      return t('calendar.roshChodesh');
    case 'omer':
      return t('calendar.omerDay', { day: formatNumeral(occasion.day) });
    case 'parashah': {
      const name = occasion.keys.map((key) => t(`calendar.parashah.${key}`)).join('–');
      return t(width === 'long' ? 'calendar.parashahTitle' : 'calendar.parashahShortTitle', { name });
    }
  }
}
