import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { SwitchRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { EVE_SILENCE_TIME } from '../../domain/reminders/planTriggers';
import { listReminders } from '../../domain/reminders/reminderSettings';
import { useJournal, useSetting } from '../../hooks/useJournal';
import { useStores } from '../../hooks/useStores';
import { ReminderNotice } from './ReminderNotice';
import { ReminderRow } from './ReminderRow';
import { useTimeFormat } from './useTimeFormat';

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const { formatTime } = useTimeFormat();
  const reminders = useJournal(listReminders);
  const isSilenceOn = useSetting('silenceRestDays');
  const problem = useStore(stores.reminders, (state) => state.problem);
  return (
    <Section title={t('reminders.title')}>
      <ListCard>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.prayer} reminder={reminder} />
        ))}
        <SwitchRow
          title={t('reminders.silence')}
          subtitle={t('reminders.silenceHint', { time: formatTime(EVE_SILENCE_TIME) })}
          leading={<IconTile icon="notifications-off" color="slate" />}
          isOn={isSilenceOn}
          onChange={(silenceRestDays) => stores.settings.updateSettings({ silenceRestDays })}
        />
      </ListCard>
      {problem && <ReminderNotice problem={problem} />}
    </Section>
  );
}
