import { AppState } from 'react-native';

import type { LifecycleService } from '../shared/services';

export const lifecycleService: LifecycleService = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
