import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../hooks/useOverlays';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Sheet } from './Sheet';

export interface Confirmation {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks a question in a sheet. Dismissing the sheet answers false. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { openOverlay } = useOverlays();
  return async ({ icon, title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive }) => {
    const answer = await openOverlay<boolean>((close) => (
      <Sheet
        title={title}
        picture={<IconTile icon={icon} color={isDestructive ? 'error' : 'blue'} size={56} />}
        footer={
          <ButtonRow>
            <Button variant="neutral" label={cancelLabel} onPress={() => close(false)} />
            <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={() => close(true)} />
          </ButtonRow>
        }
      >
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Sheet>
    ));
    return answer === true;
  };
}
