import { networkInterfaces } from 'node:os';

import { EMULATOR_HOST } from '../emulators/addresses';

/** Returns the address at which the phone reaches this computer: DEV_HOST, or loopback. */
export function getPhoneHost(): string {
  const host = String(process.env.DEV_HOST ?? '').trim() || EMULATOR_HOST;
  const localAddresses = Object.values(networkInterfaces())
    .flatMap((assignments) => assignments ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  if (!localAddresses.includes(host)) {
    throw new Error(
      `DEV_HOST is "${host}", but must be one of this computer's addresses: ${localAddresses.join(', ')}.`,
    );
  }
  return host;
}
