import type { ReactNode } from 'react';

export function ReflectionCard(_props: { date: string }): ReactNode {
  return null;
}
