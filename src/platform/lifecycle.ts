import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/types';

export const lifecycle: AppLifecycle = {
  // iOS reports 'inactive' or 'unknown' during a normal launch.
  isInForeground: () => AppState.currentState !== 'background',

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
