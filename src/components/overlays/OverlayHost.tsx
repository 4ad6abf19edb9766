import { useEffect, useMemo, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlaysContext, type Overlays, type SnackbarMessage } from '../../hooks/useOverlays';
import { OverlayLayer, type Overlay } from './OverlayLayer';
import { Snackbar } from './Snackbar';

const SNACKBAR_DURATION_MS = 5000;

/**
 * Draws overlays as ordinary views above `children`, one at a time. Unlike Modal, they follow the app's direction,
 * cannot collide with a system prompt on iOS, and unmount with the journal when the app locks.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [queue, setQueue] = useState<Overlay[]>([]);
  const [snackbarMessage, setSnackbarMessage] = useState<SnackbarMessage | null>(null);
  const nextId = useRef(0);

  const overlays = useMemo<Overlays>(
    () => ({
      openOverlay: (render) =>
        new Promise((resolve) => {
          const id = nextId.current++;
          const close: Parameters<typeof render>[0] = (result) => {
            setQueue((overlayList) => overlayList.filter((overlay) => overlay.id !== id));
            resolve(result);
          };
          const overlay = { id, content: render(close), dismiss: () => close() };
          Keyboard.dismiss();
          setQueue((overlayList) => [...overlayList, overlay]);
        }),
      showSnackbar: (message) => {
        // The snackbar is at the bottom of the window, where the keyboard would cover it.
        Keyboard.dismiss();
        setSnackbarMessage(message);
      },
    }),
    [],
  );

  useEffect(() => {
    if (!snackbarMessage) return;
    const timer = setTimeout(() => setSnackbarMessage(null), SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbarMessage]);

  return (
    <OverlaysContext value={overlays}>
      <View aria-hidden={queue.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      <OverlayLayer overlay={queue[0]} />
      {snackbarMessage && (
        <Snackbar {...snackbarMessage} isAtTop={queue.length > 0} onActionPress={() => setSnackbarMessage(null)} />
      )}
    </OverlaysContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
