import { PassThrough } from 'node:stream';

import { createTerminal } from './terminal';

function reportProgress(isTTY: boolean) {
  const stderr = Object.assign(new PassThrough({ encoding: 'utf8' }), { isTTY });
  const terminal = createTerminal({ stdout: new PassThrough(), stderr });
  const onProgress = terminal.trackProgress('Walkers');
  onProgress(500, 1_200);
  onProgress(1_000, 1_200);
  terminal.printStatus('Stopped.');
  return stderr.read();
}

test('rewrites one progress line on a TTY', () => {
  expect(reportProgress(true)).toBe('\rWalkers: 500 of 1,200\rWalkers: 1,000 of 1,200\nStopped.\n');
});

test('prints a line per progress update to a pipe', () => {
  expect(reportProgress(false)).toBe('Walkers: 500 of 1,200\nWalkers: 1,000 of 1,200\nStopped.\n');
});
