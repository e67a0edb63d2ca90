import { createHash, timingSafeEqual } from 'node:crypto';

function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Checks an Authorization header in constant time. An unset or blank `secret` matches nothing. */
export function isAuthorized(header: string | undefined, secret: string | undefined): boolean {
  const token = header?.match(/^Bearer +(\S.*)$/i)?.[1];
  if (!token || !secret) return false;
  // timingSafeEqual requires equal lengths. A secret that was set from a file ends in a newline.
  return timingSafeEqual(hashText(token), hashText(secret.trim()));
}
