import { serializeTimestamps } from '@twende/core';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { describeError } from './errors';

export const PAGE_SIZE = 500;

export type ProgressListener = (processedCount: number, totalCount: number) => void;

/** Yields every match of `query`, a page at a time, and reports progress after each page. */
export async function* readPages(
  query: Query,
  onProgress: ProgressListener,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  const totalCount = (await query.count().get()).data().count;
  let processedCount = 0;
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    yield page.docs;
    processedCount += page.size;
    // Documents can be created after the count.
    onProgress(processedCount, Math.max(processedCount, totalCount));
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}

/** Throws an error that names `path` and the fields of `data` that do not match `schema`. */
export function parseDocument<Value>(path: string, data: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(serializeTimestamps(data));
  if (!result.success) throw new Error(`${path} is malformed: ${describeError(result.error)}.`);
  return result.data;
}
