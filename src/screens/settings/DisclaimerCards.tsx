import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '../../components/InfoCard';

const TOPICS = [
  { key: 'personal', icon: 'heart', color: 'pink' },
  { key: 'advice', icon: 'information-circle', color: 'gold' },
  { key: 'privacy', icon: 'lock-closed', color: 'teal' },
] as const;

export function DisclaimerCards(): ReactNode {
  const { t } = useTranslation();
  return TOPICS.map(({ key, icon, color }) => (
    <InfoCard
      key={key}
      icon={icon}
      color={color}
      title={t(`disclaimer.${key}.title`)}
      message={t(`disclaimer.${key}.message`)}
    />
  ));
}
