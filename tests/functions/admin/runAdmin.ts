import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';

import '../support/server';
import { EMULATOR_PROJECT_ID } from '../../../dev/emulators/addresses';
import { runAdminTool } from '../../../functions/src/admin/runAdminTool';

/** Runs the tool in this process, on the connection to the emulators that `server.ts` opens. */
export async function runAdmin(...args: string[]) {
  const streams = { stdout: new PassThrough(), stderr: new PassThrough() };
  const exitCode = await runAdminTool([`--project=${EMULATOR_PROJECT_ID}`, ...args], streams);
  return {
    exitCode,
    stdout: await text(streams.stdout.end()),
    stderr: await text(streams.stderr.end()),
  };
}

export function expectFailure(result: { exitCode: number; stderr: string }, message: string) {
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(message) });
}
