import type { ReactNode } from 'react';

export function InspirationScreen(): ReactNode {
  return null;
}
