import { generateKeyPairSync } from 'node:crypto';

import { Provider } from '@parse/node-apn';
import { NOTIFICATION_CHANNEL_ID, type PushMessage } from '@twende/core';

import { createGatewayPushSender } from './gatewayPushSender';

const MESSAGE: PushMessage = {
  title: 'You reached Limuru!',
  body: 'Well walked!',
  data: { type: 'milestone', milestoneIds: 'limuru' },
};
const ALERT = { title: MESSAGE.title, body: MESSAGE.body };

describe('Android, with no APNs settings', () => {
  function sendToAndroid(send: jest.Mock) {
    const sender = createGatewayPushSender({ send }, {});
    return sender.sendMessage({ platform: 'android', token: 'token-1' }, MESSAGE);
  }

  test("sends a notification on the app's channel through FCM", async () => {
    const send = jest.fn().mockResolvedValue('message-1');

    await sendToAndroid(send);

    expect(send).toHaveBeenCalledWith({
      token: 'token-1',
      notification: ALERT,
      data: MESSAGE.data,
      android: { notification: { channelId: NOTIFICATION_CHANNEL_ID } },
    });
  });

  test.each([
    'messaging/registration-token-not-registered',
    'messaging/invalid-registration-token',
  ])('reports %s as unregistered', async (code) => {
    expect(await sendToAndroid(jest.fn().mockRejectedValue({ code }))).toBe('unregistered');
  });

  test('rejects when FCM is unavailable', async () => {
    const error = { code: 'messaging/server-unavailable' };

    await expect(sendToAndroid(jest.fn().mockRejectedValue(error))).rejects.toBe(error);
  });
});

describe('iOS', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const apnsEnvironment = {
    APNS_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_BUNDLE_ID: 'org.example.twende',
  };
  const send = jest.spyOn(Provider.prototype, 'send');

  function sendToIos({ token = 'a1b2c3', environment = {} } = {}) {
    const sender = createGatewayPushSender(
      { send: jest.fn() },
      { ...apnsEnvironment, ...environment },
    );
    return sender.sendMessage({ platform: 'ios', token }, MESSAGE);
  }

  function mockFailure(status: number, reason: string) {
    send.mockResolvedValue({
      sent: [],
      failed: [{ device: 'a1b2c3', status, response: { reason } }],
    });
  }

  beforeEach(() => {
    send.mockClear().mockResolvedValue({ sent: [{ device: 'a1b2c3' }], failed: [] });
  });

  test('puts the custom data under the top-level body key', async () => {
    await sendToIos();

    expect(JSON.parse(JSON.stringify(send.mock.calls[0][0]))).toEqual({
      aps: { alert: ALERT, sound: 'default' },
      body: MESSAGE.data,
    });
  });

  test("addresses an alert to the app's bundle id and the token", async () => {
    await sendToIos({ token: 'ff00' });

    expect(send).toHaveBeenCalledWith(
      expect.objectContaining({ topic: 'org.example.twende', pushType: 'alert' }),
      'ff00',
    );
  });

  test('reports status 410 as unregistered', async () => {
    mockFailure(410, 'Unregistered');

    expect(await sendToIos()).toBe('unregistered');
  });

  test('reports a token that is not hexadecimal as unregistered', async () => {
    expect(await sendToIos({ token: '../1/apps' })).toBe('unregistered');
  });

  test('rejects on BadDeviceToken, which a wrong APNS_ENVIRONMENT also causes', async () => {
    mockFailure(400, 'BadDeviceToken');

    await expect(sendToIos()).rejects.toThrow('BadDeviceToken');
  });

  test('names the setting when no key is configured', async () => {
    await expect(sendToIos({ environment: { APNS_PRIVATE_KEY: 'none' } })).rejects.toThrow(
      'APNS_PRIVATE_KEY',
    );
  });
});
