import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { NightSky } from '../../components/NightSky';
import { useServices } from '../../hooks/useStores';
import { nightTheme } from '../../theme/colors';
import { LockScreen } from './LockScreen';
import { PinMissingScreen } from './PinMissingScreen';
import { useLock } from './useLock';

/** Mounts `children` only while the app is unlocked. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const { screenPrivacy } = useServices();
  const status = useLock((state) => state.status);
  const isEnabled = useLock((state) => state.isEnabled);
  // A resumed app shows its last frame before JavaScript runs, so the journal is covered on the way out.
  const isCovered = useLock((state) => state.isEnabled && !state.isAppActive);

  useEffect(() => {
    // If the system refuses, the cover still hides the journal.
    screenPrivacy.setProtected(isEnabled).catch(() => undefined);
  }, [isEnabled, screenPrivacy]);

  if (status === 'loading') return null;
  if (status === 'locked') return <LockScreen />;
  if (status === 'pinMissing') return <PinMissingScreen />;
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
          <NightSky dawnOpacity={0.4} />
          <Logo size={104} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: nightTheme.colors.background },
});
