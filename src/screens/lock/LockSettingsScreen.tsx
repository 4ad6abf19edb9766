import type { ReactNode } from 'react';

export function LockSettingsScreen(): ReactNode {
  return null;
}
