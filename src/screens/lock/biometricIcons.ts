import type { IconName } from '../../components/Icon';
import type { BiometricKind } from '../../services/biometrics';

export const BIOMETRIC_ICONS: Record<BiometricKind, IconName> = { face: 'scan', fingerprint: 'finger-print' };
