import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '../appState';

export const deviceAppState: AppState = {
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) => {
      if (status === 'active' || status === 'inactive' || status === 'background') listener(status);
    });
    return () => subscription.remove();
  },
};
