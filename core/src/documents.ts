export const CURRENT_ROUTE_ID = 'current';

/** Builds the id of a `dailyActivity`, `milestonesReached` or `deviceTokens` document. */
export function buildUserDocumentId(userId: string, key: string): string {
  return `${userId}_${key}`;
}

function isTimestamp(value: object): value is { toDate: () => Date } {
  return 'toDate' in value && typeof value.toDate === 'function';
}

/** Replaces each Firestore Timestamp in `value` with the ISO 8601 string that the schemas expect. */
export function serializeTimestamps(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (isTimestamp(value)) return value.toDate().toISOString();
  if (Array.isArray(value)) return value.map(serializeTimestamps);
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, serializeTimestamps(field)]),
  );
}
