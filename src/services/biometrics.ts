export type BiometricKind = 'face' | 'fingerprint';

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Resolves to null when the device has no sensor or nothing is enrolled. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  /** Accepts biometrics only: the phone's passcode is not a fallback. */
  authenticate(prompt: AuthenticationPrompt): Promise<boolean>;
  /** Accepts biometrics or the phone's passcode. */
  authenticateDeviceOwner(prompt: AuthenticationPrompt): Promise<boolean>;
}
