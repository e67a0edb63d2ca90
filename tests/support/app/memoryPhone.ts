import type { WalkEvent } from '@twende/core';

import type { DeviceServices } from '../../../src/shared/services';
import { buildEvent } from '../builders';
import { createMemoryServer } from './memoryServer';
import { createTestPhone } from './testPhone';

interface MemoryPhoneOptions {
  /** A local time, or an instant with an offset. */
  time?: string;
  event?: WalkEvent | null;
  services?: Partial<DeviceServices>;
}

/** A phone and its in-memory server. By default it is Friday 15 January, day 15 of the event. */
export function createMemoryPhone({
  time = '2027-01-15T12:00:00',
  event = buildEvent(),
  services,
}: MemoryPhoneOptions = {}) {
  const server = createMemoryServer(event);
  const phone = createTestPhone(() => server.createBackend(), services);

  function setTime(newTime: string) {
    phone.setState({ clockOffsetMs: Date.parse(newTime) - Date.now() });
  }

  setTime(time);
  return { phone, server, setTime };
}
