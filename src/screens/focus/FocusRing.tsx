import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';

/** `ratio` is the way to a complete focus, in [0, 1]. */
export function FocusRing({ ratio, size }: { ratio: number; size: number }): ReactNode {
  return (
    <ProgressRing ratio={ratio} size={size} strokeWidth={size / 14}>
      <Icon name="compass" size={size / 2} color={ratio === 1 ? 'success' : 'accent'} />
    </ProgressRing>
  );
}
