import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

export function readExampleVariables(): NodeJS.Dict<string> {
  return parseEnv(readFileSync('.env.example', 'utf8'));
}
