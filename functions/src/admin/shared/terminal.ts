import { Console } from 'node:console';
import type { Writable } from 'node:stream';

import type { ProgressListener } from './documents';
import { formatNumber } from './formats';

export interface OutputStreams {
  stdout: Writable;
  stderr: Writable & { isTTY?: boolean };
}

/** Results go to stdout. Status, warnings and progress go to stderr. */
export interface Terminal {
  printResult: (text: string) => void;
  /** Escapes control characters, so that a walker's name cannot send commands to the terminal. */
  printTable: (rows: object[]) => void;
  printStatus: (text: string) => void;
  printWarning: (text: string) => void;
  trackProgress: (label: string) => ProgressListener;
}

export function createTerminal({ stdout, stderr }: OutputStreams): Terminal {
  const output = new Console({ stdout, stderr });
  let isProgressLineOpen = false;

  function endProgressLine(): void {
    if (isProgressLineOpen) stderr.write('\n');
    isProgressLineOpen = false;
  }

  function printLine(stream: Writable, text: string): void {
    endProgressLine();
    stream.write(`${text}\n`);
  }

  return {
    printResult: (text) => printLine(stdout, text),
    printStatus: (text) => printLine(stderr, text),
    printWarning: (text) => printLine(stderr, `warning: ${text}`),

    printTable(rows) {
      endProgressLine();
      output.table(rows);
    },

    trackProgress: (label) => (processedCount, totalCount) => {
      const text = `${label}: ${formatNumber(processedCount)} of ${formatNumber(totalCount)}`;
      if (!stderr.isTTY) return printLine(stderr, text);
      stderr.write(`\r${text}`);
      isProgressLineOpen = true;
    },
  };
}
