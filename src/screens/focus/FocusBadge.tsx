import type { ReactNode } from 'react';

export function FocusBadge(_props: { categoryId: string; date: string }): ReactNode {
  return null;
}
