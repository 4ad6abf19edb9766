import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { advanceTime } from './renderApp';

/** Declares a test only under the Android preset. */
export function itOnAndroid(name: string, runTest: () => Promise<void>) {
  if (Platform.OS === 'android') it(name, runTest);
}

export async function pressAndroidBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}
