import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { deviceHaptics } from '../haptics';

jest.mock('expo-haptics');

describe('deviceHaptics', () => {
  it.each([
    { pattern: 'selection', expectedFunction: selectionAsync, expectedArguments: [] },
    { pattern: 'impact', expectedFunction: impactAsync, expectedArguments: ['light'] },
    { pattern: 'success', expectedFunction: notificationAsync, expectedArguments: ['success'] },
    { pattern: 'error', expectedFunction: notificationAsync, expectedArguments: ['error'] },
  ] as const)('plays $pattern', ({ pattern, expectedFunction, expectedArguments }) => {
    deviceHaptics.play(pattern);

    expect(expectedFunction).toHaveBeenLastCalledWith(...expectedArguments);
  });
});
