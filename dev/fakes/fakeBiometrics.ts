import type { BiometricKind, Biometrics } from '../../src/services/biometrics';

export function createFakeBiometrics(enrolledKind: BiometricKind | null, isAccepted: boolean): Biometrics {
  return {
    getEnrolledKind: async () => enrolledKind,
    authenticate: async () => enrolledKind !== null && isAccepted,
    authenticateDeviceOwner: async () => isAccepted,
  };
}
