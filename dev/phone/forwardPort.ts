import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { EMULATOR_HOST } from '../emulators/addresses';

/** Relays `host:port` to the same port on loopback for as long as this process runs. */
export function forwardPort(host: string, port: number): void {
  const server = createServer((socket) => {
    pipeline(socket, connect(port, EMULATOR_HOST), socket, () => socket.destroy());
  });
  server.listen(port, host).unref();
}
