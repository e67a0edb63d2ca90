import type { HonoRequest } from 'hono';
import type { z } from 'zod';

import { RequestError } from '../shared/errors';
import { idSchema } from './requests';

const MAX_BODY_BYTES = 10_000;

/** Throws a RequestError that names each invalid field, or `inputName` if `value` has no fields. */
export function parseInput<Input>(
  schema: z.ZodType<Input>,
  value: unknown,
  inputName: string,
): Input {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const messagesByField = new Map(
    result.error.issues.map(({ path, message }) => [String(path[0] ?? inputName), message]),
  );
  const fieldErrors = Array.from(messagesByField, ([field, message]) => `${field}: ${message}`);
  throw new RequestError('invalidRequest', fieldErrors.join('; '));
}

export function parseIdParameter(request: HonoRequest, name: string): string {
  return parseInput(idSchema, request.param(name), name);
}

export async function parseBody<Input>(
  request: HonoRequest,
  schema: z.ZodType<Input>,
): Promise<Input> {
  if ((await request.arrayBuffer()).byteLength > MAX_BODY_BYTES) {
    throw new RequestError('invalidRequest', `body: Exceeds ${MAX_BODY_BYTES} bytes`);
  }
  const body = await request.json<unknown>().catch(() => {
    throw new RequestError('invalidRequest', 'body: Expected JSON');
  });
  return parseInput(schema, body, 'body');
}
