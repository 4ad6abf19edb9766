import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/ListRow';
import { useSetting } from '../../hooks/useJournal';
import { useStores } from '../../hooks/useStores';

export function SkipRestDaysRow({ leading }: { leading?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useStores().settings;
  return (
    <SwitchRow
      title={t('settings.skipRestDays')}
      subtitle={t('settings.skipRestDaysHint')}
      leading={leading}
      isOn={useSetting('skipRestDaysInStreak')}
      onChange={(skipRestDaysInStreak) => updateSettings({ skipRestDaysInStreak })}
    />
  );
}
