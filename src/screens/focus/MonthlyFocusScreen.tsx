import type { ReactNode } from 'react';

export function MonthlyFocusScreen(): ReactNode {
  return null;
}
