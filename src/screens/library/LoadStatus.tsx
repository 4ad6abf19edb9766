import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SefariaError } from '../../services/sefaria/SefariaError';
import { useIsOnline } from './useLibrary';
import type { LoadState } from './useLoad';

/** The skeleton or the error of a load. Shows nothing once it has succeeded. */
export function LoadStatus({ state }: { state: LoadState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useAnnouncement(state.status === 'failed' ? t('library.error.title') : undefined);
  if (state.status === 'loaded') return null;
  if (state.status === 'loading') return <Skeleton />;
  const isRateLimited = state.error instanceof SefariaError && state.error.kind === 'rateLimited';
  const onlineCause = isRateLimited ? 'rateLimited' : 'request';
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('library.error.title')}
      message={t(`library.error.${isOnline ? onlineCause : 'offline'}`)}
    >
      <Button icon="refresh" label={t('common.tryAgain')} onPress={state.retry} />
    </EmptyState>
  );
}
