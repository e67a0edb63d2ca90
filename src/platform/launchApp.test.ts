import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import '../../index';

jest.mock('@kingstinct/react-native-healthkit', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => {
  const { getDevVariables } = jest.requireActual('../../dev/devVariables');
  return { expoConfig: { extra: { settings: getDevVariables() } } };
});
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => false,
}));

test('the entry file registers the root component', () => {
  expect(AppRegistry.getAppKeys()).toContain('main');
});

test('the entry file defines a background task that runs without a React tree', async () => {
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
});
