import type { ReactNode } from 'react';

export function FocusCard(): ReactNode {
  return null;
}
