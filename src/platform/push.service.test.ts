import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from './push.service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'native-token' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const MILESTONE_DATA = { type: 'milestone', milestoneIds: 'limuru' };
const listener = jest.fn();
let push;

function buildNotification(data) {
  return { request: { content: { data } } };
}

function setLaunchTap(data) {
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification(data),
  });
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
}

function receiveNotification(data) {
  notifications.addNotificationReceivedListener.mock.lastCall[0](buildNotification(data));
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  push = createPushService();
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
  ['blocked', { status: 'denied', granted: true, canAskAgain: true }],
])('reports the permission as %s for %j', async (expectedPermission, response) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await push.getPermission()).toBe(expectedPermission);
});

test.each([
  ['native-token', 'granted'],
  [null, 'denied'],
])('register returns %s when the permission is %s', async (expectedToken, status) => {
  notifications.requestPermissionsAsync.mockResolvedValue({ status });

  expect(await push.register()).toBe(expectedToken);
});

test('creates the Android channel before it prompts', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await push.register();

  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test.each([
  [false, MILESTONE_DATA],
  [true, { type: 'pledge' }],
])('sets the foreground banner to %s for %j', async (shouldShowBanner, data) => {
  const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(buildNotification(data))).toMatchObject({ shouldShowBanner });
});

test('delivers the tap that launched the app once', () => {
  setLaunchTap({ ...MILESTONE_DATA, 'google.message_id': '0:1' });

  push.onMessage(listener);
  push.onMessage(listener);

  expect(listener.mock.calls).toEqual([[{ data: MILESTONE_DATA, wasTapped: true }]]);
});

test('delivers a tap while the app is running', () => {
  push.onMessage(listener);

  const [emitTap] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitTap({ notification: buildNotification(MILESTONE_DATA) });

  expect(listener).toHaveBeenCalledWith({ data: MILESTONE_DATA, wasTapped: true });
});

test('delivers a foreground message as not tapped', () => {
  push.onMessage(listener);

  receiveNotification(MILESTONE_DATA);

  expect(listener).toHaveBeenCalledWith({ data: MILESTONE_DATA, wasTapped: false });
});

test('ignores a message of an unknown type', () => {
  push.onMessage(listener);

  receiveNotification({ type: 'newsletter' });

  expect(listener).not.toHaveBeenCalled();
});

test('unregister removes the delivered notifications even when deleting the token fails', async () => {
  notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('No network'));

  await expect(push.unregister()).rejects.toThrow('No network');

  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
