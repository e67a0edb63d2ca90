import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { EMULATOR_HOST, EMULATOR_PROJECT_ID } from '../../../dev/emulators/addresses';
import { resetEmulators, setEvent } from '../../support/emulators';
import { spawnAdmin } from '../../support/spawnAdmin';
import { expectFailure } from './runAdmin';

const SHOW_ARGUMENTS = ['--project', EMULATOR_PROJECT_ID, 'event', 'show'];

test('reads the project that --project names, and exits', async () => {
  await resetEmulators();
  await setEvent({ currency: 'KES' });

  const result = await spawnAdmin(SHOW_ARGUMENTS);

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('KES') });
});

test('does not take the project from the environment', async () => {
  const result = await spawnAdmin(['event', 'show'], { GOOGLE_CLOUD_PROJECT: EMULATOR_PROJECT_ID });

  expectFailure(result, "required option '--project <id>' not specified");
});

test('prints help with examples, without a project', async () => {
  const result = await spawnAdmin(['event', 'set', '--help']);

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('Examples:') });
});

test('exits with the cause when Firestore does not respond', async () => {
  const unresponsiveServer = createServer((socket) => socket.destroy()).listen(0, EMULATOR_HOST);
  await once(unresponsiveServer, 'listening');
  const { port } = unresponsiveServer.address() as AddressInfo;

  const result = await spawnAdmin([...SHOW_ARGUMENTS, '--timeout=1'], {
    FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${port}`,
  }).finally(() => unresponsiveServer.close());

  expectFailure(result, 'Cannot read Firestore in project demo-twende: no response within 1 s');
});
