import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOverlays } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import type { ReminderProblem } from '../../stores/reminderStore';

const NOTICE_STYLES: Record<ReminderProblem, Pick<ComponentProps<typeof Notice>, 'tone' | 'icon'>> = {
  permissionDenied: { tone: 'warning', icon: 'notifications-off' },
  schedulingFailed: { tone: 'error', icon: 'alert-circle' },
  inexactAlarms: { tone: 'info', icon: 'alarm' },
};

export function ReminderNotice({ problem }: { problem: ReminderProblem }): ReactNode {
  const { t } = useTranslation();
  const { reminders, services } = useStores();
  const { showSnackbar } = useOverlays();
  const title = t(`reminders.problems.${problem}.title`);
  useAnnouncement(title);

  const actions: Record<ReminderProblem, () => Promise<void>> = {
    permissionDenied: () => services.notifier.openSettings(),
    schedulingFailed: () => reminders.reconcile(),
    inexactAlarms: () => services.notifier.requestExactAlarmPermission(),
  };

  function runAction(): void {
    actions[problem]().catch(() => showSnackbar({ text: t('reminders.actionFailed') }));
  }

  return (
    <Notice {...NOTICE_STYLES[problem]} title={title} message={t(`reminders.problems.${problem}.message`)}>
      <Button isCompact label={t(`reminders.problems.${problem}.action`)} onPress={runAction} />
    </Notice>
  );
}
