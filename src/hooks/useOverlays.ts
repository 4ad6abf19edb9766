import { createContext, use, type ReactNode } from 'react';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

export interface Overlays {
  /**
   * Queues an overlay; one shows at a time. Resolves with the argument of `close`, or with undefined when the user
   * dismisses it. `render` runs outside the calling screen, so the overlay keeps its own state.
   */
  openOverlay<Result = void>(render: (close: (result?: Result) => void) => ReactNode): Promise<Result | undefined>;
  showSnackbar(message: SnackbarMessage): void;
}

export const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlaysContext);
  if (!overlays) throw new Error('useOverlays requires an OverlayHost ancestor');
  return overlays;
}
