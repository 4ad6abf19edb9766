import type { ReactNode } from 'react';

export function OpenInReaderButton(_props: { segmentRef: string }): ReactNode {
  return null;
}
