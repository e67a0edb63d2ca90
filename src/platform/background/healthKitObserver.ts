import { UpdateFrequency } from '@kingstinct/react-native-healthkit/types';

import { type HealthKitModule, QUANTITY_TYPES } from '../health/healthKitModule';

export interface HealthKitObserver {
  /** Subscribes to the native observers, which the library restores at launch after a `start`. */
  subscribe: (onChange: () => void) => void;
  start: (onChange: () => void) => Promise<void>;
  stop: () => Promise<void>;
}

export function createHealthKitObserver(healthKit: HealthKitModule): HealthKitObserver {
  let subscriptions: { remove: () => void }[] = [];

  function unsubscribe(): void {
    for (const subscription of subscriptions) subscription.remove();
    subscriptions = [];
  }

  function subscribe(onChange: () => void): void {
    unsubscribe();
    subscriptions = QUANTITY_TYPES.map((type) => healthKit.subscribeToChanges(type, onChange));
  }

  return {
    subscribe,

    async start(onChange) {
      // Configuring discards the native callbacks, so it must precede subscribing.
      await healthKit.configureBackgroundTypes([...QUANTITY_TYPES], UpdateFrequency.hourly);
      subscribe(onChange);
    },

    async stop() {
      unsubscribe();
      await healthKit.clearBackgroundTypes();
      // clearBackgroundTypes stops the observers, but iOS would continue to wake the app.
      await healthKit.disableAllBackgroundDelivery();
    },
  };
}
