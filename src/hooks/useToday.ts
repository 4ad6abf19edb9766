import { useStore } from 'zustand';
import type { DateKey, DayPart } from '../domain/calendar/dates';
import { useStores } from './useStores';

export function useToday(): DateKey {
  return useStore(useStores().time, (state) => state.today);
}

export function useDayPart(): DayPart {
  return useStore(useStores().time, (state) => state.dayPart);
}
