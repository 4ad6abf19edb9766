import type { ReactNode } from 'react';

export function LibraryCategoryScreen(): ReactNode {
  return null;
}
