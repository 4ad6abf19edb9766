import type { Appearance } from '../domain/schema';

export interface SystemTheme {
  /** Applies the app's appearance to native dialogs and sheets. */
  setAppearance(appearance: Appearance): void;
}
