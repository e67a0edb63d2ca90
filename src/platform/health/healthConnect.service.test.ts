import { openURL } from 'expo-linking';
import { SdkAvailabilityStatus } from 'react-native-health-connect';

import { createFakeHealthConnect } from '../../../tests/support/nativeModules/fakeHealthConnect';
import { readTotals } from '../../../tests/support/nativeModules/readTotals';
import { createHealthConnectService } from './healthConnect.service';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const { SDK_UNAVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } = SdkAvailabilityStatus;
const WALK = { startTime: '2027-02-10T08:00', steps: 10_000, meters: 8_000 };

function createService(overrides = {}) {
  const { nativeModule, state } = createFakeHealthConnect({ samples: [WALK], ...overrides });
  const clock = { getCurrentTime: () => new Date('2027-02-10T12:00'), getTimeZone: () => 'UTC' };
  return { health: createHealthConnectService(nativeModule, clock), nativeModule, state };
}

describe('access', () => {
  test.each([
    ['unsupported', SDK_UNAVAILABLE],
    ['updateRequired', SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED],
  ])('is %s for SDK status %i', async (status, sdkStatus) => {
    const { health } = createService({ sdkStatus });

    expect(await health.requestAccess()).toMatchObject({ status });
  });

  test('requests steps, distance, background reads and history', async () => {
    const { health, state } = createService({ grantedPermissions: [] });

    await health.requestAccess();

    expect(state.grantedPermissions).toEqual([
      'Steps',
      'Distance',
      'BackgroundAccessPermission',
      'ReadHealthDataHistory',
    ]);
  });

  test('includes background reads when every permission is granted', async () => {
    const { health } = createService();

    expect(await health.getAccess()).toEqual({ status: 'granted', canReadInBackground: true });
  });

  test('is granted with the steps permission alone', async () => {
    const { health } = createService({ grantedPermissions: ['Steps'] });

    expect(await health.getAccess()).toEqual({ status: 'granted', canReadInBackground: false });
  });

  test('is denied with the distance permission alone', async () => {
    const { health } = createService({ grantedPermissions: ['Distance'] });

    expect(await health.getAccess()).toMatchObject({ status: 'denied' });
  });

  test('shows no second prompt after steps are refused', async () => {
    const { health, nativeModule } = createService({
      grantedPermissions: [],
      acceptedPermissions: [],
    });
    const requestPermission = jest.spyOn(nativeModule, 'requestPermission');

    await health.requestAccess();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('opens the store page instead of the settings when Health Connect is missing', async () => {
    const { health } = createService({ sdkStatus: SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED });

    await health.openSettings();

    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('play.google.com'));
  });
});

describe('readDailyTotals', () => {
  test('reports every day, newest first', async () => {
    const { health } = createService();

    expect(await readTotals(health, '2027-02-09', '2027-02-10')).toEqual([
      { date: '2027-02-10', steps: 10_000, distanceMeters: 8_000, source: 'device' },
      { date: '2027-02-09', steps: 0, distanceMeters: 0, source: 'device' },
    ]);
  });

  test('estimates the distance without the distance permission', async () => {
    const { health } = createService({ grantedPermissions: ['Steps'] });

    expect(await readTotals(health, '2027-02-10')).toMatchObject([
      { distanceMeters: 7_620, source: 'estimated' },
    ]);
  });

  test.each([
    [3_999, 'estimated'],
    [4_000, 'device'],
    [25_000, 'device'],
    [25_001, 'estimated'],
  ])('gives 10,000 steps and %i metres the source %s', async (meters, source) => {
    const { health } = createService({ samples: [{ ...WALK, meters }] });

    expect(await readTotals(health, '2027-02-10')).toMatchObject([{ source }]);
  });

  test('ignores the distance of a day without steps', async () => {
    const { health } = createService({ samples: [{ startTime: WALK.startTime, meters: 30_000 }] });

    expect(await readTotals(health, '2027-02-10')).toMatchObject([{ distanceMeters: 0 }]);
  });
});

describe('days older than 30 days', () => {
  const OLD_WALK = { startTime: '2027-01-03T08:00', steps: 5_000 };

  test('completes the read at the first day that is refused for its age', async () => {
    const { health } = createService({
      samples: [OLD_WALK],
      historyStartTime: new Date('2027-01-02T15:00'),
    });

    expect(await readTotals(health, '2027-01-01', '2027-01-03')).toMatchObject([
      { date: '2027-01-03' },
    ]);
  });

  test('rejects when a day is refused because the app left the foreground', async () => {
    const { health } = createService({ grantedPermissions: ['Steps'], isInBackground: true });

    await expect(readTotals(health, '2027-01-03')).rejects.toMatchObject({
      code: 'PERMISSION_ERROR',
    });
  });

  test('rejects when the quota is exhausted', async () => {
    const { health } = createService({ remainingQueryCount: 0 });

    await expect(readTotals(health, '2027-01-03')).rejects.toThrow('quota');
  });
});
