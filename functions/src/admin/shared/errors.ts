import { types } from 'node:util';

import { ZodError } from 'zod';

/** Returns a message without a stack trace. A schema error becomes the names of its fields. */
export function describeError(error: unknown): string {
  if (error instanceof ZodError) {
    return `missing or invalid ${error.issues.map(({ path }) => path.join('.')).join(', ')}`;
  }
  return types.isNativeError(error) ? error.message : String(error);
}

/** Creates an error whose message has one indented line per failure. */
export function createListError(heading: string, failures: string[]): Error {
  return new Error([heading, ...failures].join('\n  '));
}
