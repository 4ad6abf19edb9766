import {
  AuthenticationType,
  authenticateAsync,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import { deviceBiometrics } from '../biometrics';

jest.mock('expo-local-authentication');

const PROMPT = { message: 'Unlock Pinkas', cancelLabel: 'Use PIN' };
const { FINGERPRINT, FACIAL_RECOGNITION } = AuthenticationType;

describe('deviceBiometrics.getEnrolledKind', () => {
  it.each([
    { isEnrolled: false, sensorTypes: [], expectedKind: null },
    { isEnrolled: false, sensorTypes: [FINGERPRINT], expectedKind: null },
    { isEnrolled: true, sensorTypes: [FINGERPRINT], expectedKind: 'fingerprint' },
    { isEnrolled: true, sensorTypes: [FACIAL_RECOGNITION], expectedKind: 'face' },
    { isEnrolled: true, sensorTypes: [FACIAL_RECOGNITION, FINGERPRINT], expectedKind: 'fingerprint' },
  ])(
    'returns $expectedKind for sensors $sensorTypes when isEnrolled is $isEnrolled',
    async ({ isEnrolled, sensorTypes, expectedKind }) => {
      jest.mocked(isEnrolledAsync).mockResolvedValue(isEnrolled);
      jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue(sensorTypes);

      expect(await deviceBiometrics.getEnrolledKind()).toBe(expectedKind);
    },
  );
});

describe.each([
  { method: 'authenticate', disableDeviceFallback: true },
  { method: 'authenticateDeviceOwner', disableDeviceFallback: false },
] as const)('deviceBiometrics.$method', ({ method, disableDeviceFallback }) => {
  beforeEach(() => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  });

  it(`shows the prompt with disableDeviceFallback ${disableDeviceFallback}`, async () => {
    await deviceBiometrics[method](PROMPT);

    expect(authenticateAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ promptMessage: 'Unlock Pinkas', cancelLabel: 'Use PIN', disableDeviceFallback }),
    );
  });

  it('resolves to true on success', async () => {
    expect(await deviceBiometrics[method](PROMPT)).toBe(true);
  });

  it('resolves to false when the user cancels', async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

    expect(await deviceBiometrics[method](PROMPT)).toBe(false);
  });
});
