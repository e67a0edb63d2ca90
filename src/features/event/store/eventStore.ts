import { walkEventSchema } from '@twende/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { createPersistedStore, type StorageScope } from '../../../shared/storage';
import type { EventRepository } from '../services/event.repository';

const schema = z.object({
  isLoaded: z.boolean(),
  /** Once loaded, null means that no event is set up. */
  event: walkEventSchema.nullable(),
});
type EventData = z.infer<typeof schema>;

interface EventMembers {
  refreshEvent: () => Promise<void>;
}
type EventState = EventData & EventMembers;

declare module '../../../shared/session/types' {
  interface SessionStates {
    event: EventState;
  }
}

interface EventStoreDependencies {
  scope: StorageScope;
  repository: EventRepository;
}

export function createEventStore({
  scope,
  repository,
}: EventStoreDependencies): Promise<StoreApi<EventState>> {
  return createPersistedStore<EventData, EventMembers>(
    { scope, name: 'event', schema, initialData: { isLoaded: false, event: null } },
    (update) => ({
      async refreshEvent() {
        await update({ event: await repository.getEvent(), isLoaded: true });
      },
    }),
  );
}
