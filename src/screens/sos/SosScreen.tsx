import type { ReactNode } from 'react';

export function SosScreen(): ReactNode {
  return null;
}
