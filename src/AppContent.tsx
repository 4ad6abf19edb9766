import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { OverlayHost } from './components/overlays/OverlayHost';
import { SaveFailureSnackbar } from './components/SaveFailureSnackbar';
import { useSetting } from './hooks/useJournal';
import { useStores } from './hooks/useStores';
import { RootNavigator } from './navigation/RootNavigator';
import { BackupPrompts } from './screens/backup/BackupPrompts';
import { RecoveryScreen } from './screens/backup/RecoveryScreen';
import { Onboarding } from './screens/onboarding/Onboarding';
import { Celebration } from './screens/progress/Celebration';

function CurrentFlow(): ReactNode {
  const status = useStore(useStores().journal, (state) => state.status);
  const isOnboardingDone = useSetting('onboardingDone');
  if (status !== 'ready') return <RecoveryScreen />;
  if (!isOnboardingDone) return <Onboarding />;
  return (
    <>
      <RootNavigator />
      <Celebration />
    </>
  );
}

/** Everything that the lock hides. */
export function AppContent(): ReactNode {
  return (
    <OverlayHost>
      <CurrentFlow />
      <BackupPrompts />
      <SaveFailureSnackbar />
    </OverlayHost>
  );
}
