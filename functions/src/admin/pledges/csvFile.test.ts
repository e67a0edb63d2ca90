import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';

import { writeCsvFile } from './csvFile';

let directory: string;
let filePath: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'twende-csv-'));
  filePath = path.join(directory, 'names.csv');
});

afterEach(() => rmSync(directory, { recursive: true }));

test('writes a byte order mark and the header when there are no rows', async () => {
  await writeCsvFile(filePath, ['Name'], Readable.from([]));

  expect(readFileSync(filePath, 'utf8')).toBe('\ufeff"Name"\r\n');
});

test('quotes text and leaves numbers bare', async () => {
  await writeCsvFile(filePath, ['Name', 'Owed'], Readable.from([{ Name: 'a;=1+1', Owed: 12.5 }]));

  expect(readFileSync(filePath, 'utf8')).toContain('\r\n"a;=1+1",12.5\r\n');
});

test('does not overwrite an existing file', async () => {
  writeFileSync(filePath, 'annotated export');

  const result = writeCsvFile(filePath, ['Name'], Readable.from([]));

  await expect(result).rejects.toThrow('already exists');
  expect(readFileSync(filePath, 'utf8')).toBe('annotated export');
});

test('leaves no file when the rows fail midway', async () => {
  async function* generateRows() {
    yield { Name: 'Mary' };
    throw new Error('connection lost');
  }

  await expect(writeCsvFile(filePath, ['Name'], generateRows())).rejects.toThrow('connection lost');
  expect(readdirSync(directory)).toEqual([]);
});
