import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useTimedValue } from '../../hooks/useTimedValue';
import { durationMs } from '../../theme/metrics';
import { OverlayFrameContext } from './overlayFrame';

export interface Overlay {
  id: number;
  content: ReactNode;
  dismiss(): void;
}

function OverlayView({ overlay, isOpen }: { overlay: Overlay; isOpen: boolean }): ReactNode {
  const visibility = useTimedValue(isOpen ? 1 : 0, isOpen ? durationMs.normal : durationMs.fast, 0);
  useAndroidBack(isOpen, overlay.dismiss);
  return (
    <View aria-hidden={!isOpen} style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}>
      <OverlayFrameContext value={{ visibility, dismiss: overlay.dismiss }}>{overlay.content}</OverlayFrameContext>
    </View>
  );
}

/** Shows `overlay`. The previous one stays mounted until its closing animation ends. */
export function OverlayLayer({ overlay }: { overlay: Overlay | undefined }): ReactNode {
  const [mountedOverlay, setMountedOverlay] = useState(overlay);
  if (overlay && !mountedOverlay) setMountedOverlay(overlay);

  const isClosing = mountedOverlay !== undefined && mountedOverlay !== overlay;
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => setMountedOverlay(undefined), durationMs.fast);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return mountedOverlay && <OverlayView key={mountedOverlay.id} overlay={mountedOverlay} isOpen={!isClosing} />;
}
