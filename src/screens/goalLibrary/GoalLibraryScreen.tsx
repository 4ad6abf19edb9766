import type { ReactNode } from 'react';

export function GoalLibraryScreen(): ReactNode {
  return null;
}
