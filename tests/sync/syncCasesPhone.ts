import type { DevicePlatform, WalkEvent } from '@twende/core';

import { createHealthConnectService } from '../../src/platform/health/healthConnect.service';
import { createHealthKitService } from '../../src/platform/health/healthKit.service';
import { systemClock } from '../../src/platform/systemClock';
import { createMemoryPhone } from '../support/app/memoryPhone';
import { createFakeHealthConnect } from '../support/nativeModules/fakeHealthConnect';
import { createFakeHealthKit } from '../support/nativeModules/fakeHealthKit';

const ADAPTERS = {
  ios: { createFake: createFakeHealthKit, createService: createHealthKitService },
  android: { createFake: createFakeHealthConnect, createService: createHealthConnectService },
};

/** Runs the real sync and the real health adapter of `platform` over a fake native module. */
export function createAdapterPhone(
  platform: DevicePlatform,
  { time = '2027-01-15T20:00', event }: { time?: string; event?: WalkEvent } = {},
) {
  let currentTime = new Date(time);
  const clock = { ...systemClock, getCurrentTime: () => currentTime };
  const { createFake, createService } = ADAPTERS[platform];
  const { nativeModule, state: nativeState } = createFake();
  const { phone, server } = createMemoryPhone({
    event,
    services: { platform, clock, health: createService(nativeModule, clock) },
  });

  function setTime(newTime: string) {
    currentTime = new Date(newTime);
  }

  function getServerStepsByDate() {
    const entries = Object.entries(server.progress.activityByDate);
    return Object.fromEntries(entries.map(([date, { steps }]) => [date, steps]));
  }

  return { phone, server, nativeModule, nativeState, setTime, getServerStepsByDate };
}
