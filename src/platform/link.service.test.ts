import * as Linking from 'expo-linking';

import { linkService } from './link.service';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const linking = jest.mocked(Linking);
const INVITATION_URL = 'twende://teams/team-1/join';

beforeEach(() => jest.resetAllMocks());

test('delivers the URL that launched the app once', () => {
  linking.getLinkingURL.mockReturnValue(INVITATION_URL);
  linking.clearInitialURL.mockImplementation(() => linking.getLinkingURL.mockReturnValue(null));
  const listener = jest.fn();

  linkService.onLink(listener);
  linkService.onLink(listener);

  expect(listener.mock.calls).toEqual([[INVITATION_URL]]);
});

test('delivers a URL that is opened while the app is running', () => {
  const listener = jest.fn();
  linkService.onLink(listener);

  const [, emitUrl] = linking.addEventListener.mock.lastCall;
  emitUrl({ url: INVITATION_URL });

  expect(listener.mock.calls).toEqual([[INVITATION_URL]]);
});
