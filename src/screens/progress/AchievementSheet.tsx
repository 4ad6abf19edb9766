import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useOverlayFrame } from '../../components/overlays/overlayFrame';
import { Sheet } from '../../components/overlays/Sheet';
import { ProgressBar } from '../../components/ProgressBar';
import type { AchievementStatus } from '../../domain/progress/achievements';
import { useLocale, type Locale } from '../../hooks/useLocale';
import { Medal } from './Medal';

export function describeStatus(t: TFunction, locale: Locale, status: AchievementStatus): string {
  return status.unlockedDate
    ? t('progress.unlockedOn', { date: locale.formatHebrewDate(status.unlockedDate) })
    : t('progress.lockedAt', { value: status.value, target: status.definition.target });
}

export function AchievementSheet({ status }: { status: AchievementStatus }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { dismiss } = useOverlayFrame();
  const { key, icon, metric, target } = status.definition;
  const isLocked = status.unlockedDate === null;
  return (
    <Sheet
      title={t(`progress.achievement.${key}.title`)}
      picture={<Medal icon={icon} size={96} isLocked={isLocked} />}
      footer={<Button variant="neutral" label={t('common.close')} onPress={dismiss} />}
    >
      <AppText color="textSecondary" align="center">
        {isLocked ? t(`progress.condition.${metric}`, { count: target }) : t(`progress.achievement.${key}.message`)}
      </AppText>
      {isLocked && <ProgressBar ratio={status.value / target} />}
      <AppText variant="label" color={isLocked ? 'textPrimary' : 'pointsText'} align="center">
        {describeStatus(t, locale, status)}
      </AppText>
    </Sheet>
  );
}
