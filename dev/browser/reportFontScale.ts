import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. The large-text screenshots store the scale that they draw text
 * at, and this reports it, so that layouts which depend on `fontScale` switch as they do on a phone.
 */
export function reportFontScale(): void {
  const fontScale = Number(sessionStorage.getItem('fontScale') ?? 1);
  const applyFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
