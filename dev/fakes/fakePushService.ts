import type { PushEvent, PushService } from '../../src/shared/services';
import { createDeviceStore, type DeviceStore } from './deviceState';
import { createEmitter } from './emitter';
import { generateFakeId } from './generateFakeId';

interface FakePushService extends PushService {
  emitMessage: (event: PushEvent) => void;
}

export function createFakePushService(store: DeviceStore = createDeviceStore()): FakePushService {
  const messages = createEmitter<PushEvent>({ retainsValue: true });

  return {
    getPermission: () => Promise.resolve(store.getState().pushPermission),

    register() {
      const { pushPermission, pushPromptAnswer, pushToken } = store.getState();
      const permission = pushPermission === 'undetermined' ? pushPromptAnswer : pushPermission;
      const token = permission === 'granted' ? (pushToken ?? `token-${generateFakeId()}`) : null;
      store.setState({ pushPermission: permission, pushToken: token });
      return Promise.resolve(token);
    },

    unregister: () => Promise.resolve(store.setState({ pushToken: null })),
    // Simulates a user who allows notifications in the system settings.
    openSettings: () => Promise.resolve(store.setState({ pushPermission: 'granted' })),
    onMessage: messages.subscribe,
    emitMessage: messages.emit,
  };
}
