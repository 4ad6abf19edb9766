import type { ReactNode } from 'react';
import type { Occasion } from '../domain/calendar/occasions';
import { Icon, type IconName } from './Icon';

const ICONS: Record<Occasion['kind'], IconName> = {
  holiday: 'star',
  roshChodesh: 'moon',
  omer: 'leaf',
  parashah: 'book',
};

export function OccasionIcon({ kind, size }: { kind: Occasion['kind']; size: number }): ReactNode {
  return <Icon name={ICONS[kind]} size={size} color={kind === 'parashah' ? 'textSecondary' : 'pointsText'} />;
}
