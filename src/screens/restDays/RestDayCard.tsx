import type { ReactNode } from 'react';

export function RestDayCard(): ReactNode {
  return null;
}
