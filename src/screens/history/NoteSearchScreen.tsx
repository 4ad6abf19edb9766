import type { ReactNode } from 'react';

export function NoteSearchScreen(): ReactNode {
  return null;
}
