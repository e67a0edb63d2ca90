import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { type Options, stringify } from 'csv-stringify';

const OWNER_ONLY_MODE = 0o600;

const SPREADSHEET_OPTIONS: Options = {
  header: true,
  // Excel reads a file without a byte order mark in a legacy encoding, which corrupts accents.
  bom: true,
  escape_formulas: true,
  // A spreadsheet can also split unquoted text at a semicolon or a tab.
  quoted_string: true,
  record_delimiter: 'windows',
};

/** Streams `rows` to a new file, which appears at `filePath` only once it is complete. */
export async function writeCsvFile(
  filePath: string,
  columns: readonly string[],
  rows: AsyncIterable<object>,
): Promise<void> {
  if (existsSync(filePath)) throw new Error(`${filePath} already exists. Choose another name.`);

  const partialPath = `${filePath}.partial`;
  const file = await open(partialPath, 'w', OWNER_ONLY_MODE);
  try {
    await pipeline(rows, stringify({ ...SPREADSHEET_OPTIONS, columns }), file.createWriteStream());
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
}
