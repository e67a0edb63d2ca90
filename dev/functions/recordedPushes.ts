/**
 * Holds `{ token, platform, title, body, data, sentAt }` for each message. The rules do not list
 * this collection, so read it with the emulator's `owner` token.
 */
export const RECORDED_PUSH_COLLECTION = 'devRecordedPushes';

/** A message to a token with this prefix fails like an unreachable gateway. */
export const FAILING_TOKEN_PREFIX = 'failing-';

/** A token with this prefix is reported as unregistered. */
export const UNREGISTERED_TOKEN_PREFIX = 'unregistered-';
