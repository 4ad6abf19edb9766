import * as LocalAuthentication from 'expo-local-authentication';

import type { Biometrics } from '../biometrics';

export const deviceBiometrics: Biometrics = {
  async getEnrolledKind() {
    if (!(await LocalAuthentication.isEnrolledAsync())) return null;
    // Android lists the sensors, not which one is enrolled. With several, a fingerprint is the usual enrollment.
    const sensorTypes = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return sensorTypes.includes(LocalAuthentication.AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  async authenticate({ message, cancelLabel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: true,
      // An empty label hides the password button that iOS shows after a failed attempt.
      fallbackLabel: '',
    });
    return result.success;
  },

  async authenticateDeviceOwner({ message, cancelLabel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: false,
    });
    return result.success;
  },
};
