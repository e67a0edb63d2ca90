import { WEBSITE_PORT } from '../devVariables';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../emulators/addresses';
import { runWithEmulators } from '../emulators/runWithEmulators';
import { forwardPort } from '../phone/forwardPort';
import { getPhoneHost } from '../phone/phoneHost';
import { TEST_LOGINS } from '../seed/testLogins';
import { WEBSITE_COMMAND } from './previewCommands';

const METRO_PORT = 8081;
const FORWARDED_PORTS = [
  EMULATOR_PORTS.auth,
  EMULATOR_PORTS.firestore,
  EMULATOR_PORTS.functions,
  WEBSITE_PORT,
];

const host = getPhoneHost();
const isLoopback = host === EMULATOR_HOST;
const { email, password } = TEST_LOGINS.newcomer;

console.log(`Once Metro is waiting, open http://${host}:${METRO_PORT} in a development build.`);
console.log(`Sign in as ${email} with the password "${password}".`);
if (isLoopback) {
  console.log("For a phone on the same network, set DEV_HOST to this computer's IPv4 address.\n");
} else {
  console.log(`Anyone who can reach ${host} can read and change the emulators' data.\n`);
  for (const port of FORWARDED_PORTS) forwardPort(host, port);
}

process.env.REACT_NATIVE_PACKAGER_HOSTNAME = host;
const hostType = isLoopback ? 'localhost' : 'lan';
const metroCommand = `expo start dev/phone --dev-client --scheme twende --host ${hostType} --port ${METRO_PORT}`;
void runWithEmulators(
  `tsx dev/seed/main.ts && concurrently --kill-others-on-fail --names metro,website "${metroCommand}" "${WEBSITE_COMMAND}"`,
);
