import { formatTimeOfDay, type TimeOfDay } from '../../domain/reminders/timeOfDay';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useStores';

interface TimeFormat {
  is24Hour: boolean;
  formatTime(time: TimeOfDay): string;
}

/** English follows the phone's clock setting. The other languages write times with 24 hours. */
export function useTimeFormat(): TimeFormat {
  const { timePicker } = useServices();
  const { language } = useLocale();
  const is24Hour = language !== 'en' || timePicker.uses24HourClock();
  return { is24Hour, formatTime: (time) => formatTimeOfDay(time, is24Hour) };
}
