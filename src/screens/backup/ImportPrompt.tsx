import type { ReactNode } from 'react';

export function ImportPrompt(): ReactNode {
  return null;
}
