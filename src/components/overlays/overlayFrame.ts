import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export interface OverlayFrame {
  /** Eases to 1 as the overlay opens and to 0 as it closes. */
  visibility: SharedValue<number>;
  dismiss(): void;
}

export const OverlayFrameContext = createContext<OverlayFrame | null>(null);

export function useOverlayFrame(): OverlayFrame {
  const frame = use(OverlayFrameContext);
  if (!frame) throw new Error('useOverlayFrame must be called in a component that openOverlay renders');
  return frame;
}
