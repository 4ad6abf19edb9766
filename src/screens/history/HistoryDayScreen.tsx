import type { ReactNode } from 'react';

export function HistoryDayScreen(): ReactNode {
  return null;
}
