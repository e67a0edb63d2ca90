// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';
import { getDevVariables } from '../devVariables';
import { getPhoneHost } from './phoneHost';

const host = getPhoneHost();

// This project serves only JavaScript. The native build comes from the root app.config.ts.
const config: ExpoConfig = {
  name: 'Twende (emulators)',
  slug: 'twende',
  scheme: 'twende',
  version,
  platforms: ['ios', 'android'],
  // A development build applies these two from the served manifest.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { settings: getDevVariables(host), emulatorHost: host },
};

export default config;
