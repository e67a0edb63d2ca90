import { readExampleVariables } from '../dev/scripts/exampleVariables';
import { parseBuildSettings } from './buildSettings';

const exampleVariables = readExampleVariables();

test.each(Object.keys(exampleVariables))('names %s when it is missing', (name) => {
  expect(() => parseBuildSettings({ ...exampleVariables, [name]: undefined })).toThrow(name);
});

test('rejects an APP_ID that is not a valid Android package name', () => {
  expect(() =>
    parseBuildSettings({ ...exampleVariables, APP_ID: 'org.my-charity.twende' }),
  ).toThrow('APP_ID');
});

test('treats an empty optional variable as unset', () => {
  const settings = parseBuildSettings({ ...exampleVariables, GOOGLE_SERVICES_FILE: '' });

  expect(settings.googleServicesFile).toBeUndefined();
});

test('embeds no unrelated environment variable in the app', () => {
  const { appVariables } = parseBuildSettings({ ...exampleVariables, EXPO_TOKEN: 'secret' });

  expect(appVariables).not.toHaveProperty('EXPO_TOKEN');
});
