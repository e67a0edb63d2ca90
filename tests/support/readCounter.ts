const READ_METHOD_PATTERN = /\/documents:(batchGet|runQuery|runAggregationQuery)\b/;
const INDEX_ENTRIES_PER_READ = 1_000;
/** The rules look up the user's profile once per request. */
export const RULES_READ_COUNT = 1;

/** Applies Firestore's billing: a request that matches nothing still costs one read. */
function countBilledReads(method: string, responseItems): number {
  const resultReadCount =
    method === 'runAggregationQuery'
      ? Math.ceil(getAggregateCount(responseItems) / INDEX_ENTRIES_PER_READ)
      : responseItems.filter((item) => item.document ?? item.found ?? item.missing).length;
  return Math.max(resultReadCount, 1) + RULES_READ_COUNT;
}

function getAggregateCount(responseItems): number {
  const { aggregateFields } = responseItems.find((item) => item.result).result;
  return Number(Object.values(aggregateFields)[0].integerValue);
}

/** Counts the billed reads of the requests that Firestore Lite starts while `operation` runs. */
export async function countDocumentReads(operation: () => Promise<unknown>): Promise<number> {
  const originalFetch = globalThis.fetch;
  const readCounts: Promise<number>[] = [];

  globalThis.fetch = (url, options) => {
    const request = originalFetch(url, options);
    const method = READ_METHOD_PATTERN.exec(String(url))?.[1];
    if (method) {
      readCounts.push(
        request.then(async (response) =>
          response.ok ? countBilledReads(method, await response.clone().json()) : RULES_READ_COUNT,
        ),
      );
    }
    return request;
  };
  try {
    await operation();
  } finally {
    globalThis.fetch = originalFetch;
  }
  return (await Promise.all(readCounts)).reduce((sum, count) => sum + count, 0);
}
