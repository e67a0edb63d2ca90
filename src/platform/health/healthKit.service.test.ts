import { createFakeHealthKit } from '../../../tests/support/nativeModules/fakeHealthKit';
import { readTotals } from '../../../tests/support/nativeModules/readTotals';
import { setTimeZone } from '../../../tests/support/timeZone';
import { createHealthKitService } from './healthKit.service';

const WALK = { startTime: '2027-01-10T08:00', steps: 12_000, meters: 9_100 };

function createService(state = {}) {
  const { nativeModule } = createFakeHealthKit({ samples: [WALK], ...state });
  const clock = { getCurrentTime: () => new Date('2027-01-10T12:00'), getTimeZone: () => 'UTC' };
  return { health: createHealthKitService(nativeModule, clock), nativeModule };
}

describe('access', () => {
  test('requests only read access to steps and distance', async () => {
    const { health, nativeModule } = createService({ wasAuthorizationRequested: false });
    const requestAuthorization = jest.spyOn(nativeModule, 'requestAuthorization');

    await health.requestAccess();

    expect(requestAuthorization).toHaveBeenCalledWith({
      toRead: [
        'HKQuantityTypeIdentifierStepCount',
        'HKQuantityTypeIdentifierDistanceWalkingRunning',
      ],
    });
  });

  test('is granted after the prompt when the store holds recent steps', async () => {
    const { health } = createService({
      wasAuthorizationRequested: false,
      samples: [{ startTime: '2026-12-12T08:00', steps: 20 }],
    });

    expect(await health.requestAccess()).toEqual({ status: 'granted', canReadInBackground: true });
  });

  test('is denied before the first prompt', async () => {
    const { health } = createService({ wasAuthorizationRequested: false });

    expect(await health.getAccess()).toMatchObject({ status: 'denied' });
  });

  test('is denied when the store reads as empty', async () => {
    const { health } = createService({ isReadAllowed: false });

    expect(await health.requestAccess()).toMatchObject({ status: 'denied' });
  });

  test('is unsupported on a device without HealthKit', async () => {
    const { health } = createService({ isAvailable: false });

    expect(await health.requestAccess()).toMatchObject({ status: 'unsupported' });
  });

  test('rejects on a locked phone instead of reporting a denial', async () => {
    const { health } = createService({ isLocked: true });

    await expect(health.getAccess()).rejects.toThrow('locked');
  });
});

describe('readDailyTotals', () => {
  test('reports every day, newest first', async () => {
    const { health } = createService();

    expect(await readTotals(health, '2027-01-09', '2027-01-10')).toEqual([
      { date: '2027-01-10', steps: 12_000, distanceMeters: 9_100, source: 'device' },
      { date: '2027-01-09', steps: 0, distanceMeters: 0, source: 'device' },
    ]);
  });

  test('estimates the distance of a day that has only steps', async () => {
    const { health } = createService({ samples: [{ startTime: WALK.startTime, steps: 10_000 }] });

    expect(await readTotals(health, '2027-01-10')).toMatchObject([
      { distanceMeters: 7_620, source: 'estimated' },
    ]);
  });

  test('rounds the fractional sums of a sample that spans midnight', async () => {
    const { health } = createService({
      samples: [
        { startTime: '2027-01-09T23:50', endTime: '2027-01-10T00:20', steps: 1_000, meters: 800 },
      ],
    });

    expect(await readTotals(health, '2027-01-09', '2027-01-10')).toMatchObject([
      { steps: 667, distanceMeters: 533 },
      { steps: 333, distanceMeters: 267 },
    ]);
  });

  test('starts later days at midnight when the first day has no midnight', async () => {
    setTimeZone('America/Santiago');
    const { health } = createService({ samples: [{ startTime: '2024-09-09T00:30', steps: 500 }] });

    expect(await readTotals(health, '2024-09-08', '2024-09-09')).toMatchObject([
      { date: '2024-09-09', steps: 500 },
      { date: '2024-09-08', steps: 0 },
    ]);
  });

  test('omits days that a limited-history grant hides in whole or in part', async () => {
    const { health } = createService({ earliestAuthorizedTime: new Date('2027-01-09T15:00') });

    expect(await readTotals(health, '2027-01-08', '2027-01-10')).toMatchObject([
      { date: '2027-01-10' },
    ]);
  });

  test('reports nothing when every day is hidden', async () => {
    const { health } = createService({ earliestAuthorizedTime: new Date('2027-01-09T15:00') });

    expect(await readTotals(health, '2027-01-01', '2027-01-05')).toEqual([]);
  });
});
