import type { Appearance } from '../domain/journal/schema';

export interface SystemTheme {
  /** Applies the app's appearance to native dialogs and sheets. */
  setAppearance(appearance: Appearance): void;
}
