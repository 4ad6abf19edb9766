import type { ReactNode } from 'react';

export function StarterPackages(): ReactNode {
  return null;
}
