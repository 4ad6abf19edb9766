import type { ReactNode } from 'react';

export function InspirationCard(): ReactNode {
  return null;
}
