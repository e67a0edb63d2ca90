import { centsSchema, normalizeName, pledgeSchema } from '@twende/core';
import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH, resolveDisplayName } from '../profiles/profileDefaults';

const DEFAULT_PAGE_SIZE = 25;
const MAX_PAGE_SIZE = 100;

/** Excludes "/" and Firestore's reserved ids, and admits other systems' ids such as `auth0|1`. */
export const idSchema = z
  .string()
  .regex(
    /^(?!\.\.?$|__.*__$)[\w.:|-]{1,128}$/,
    'Expected 1 to 128 characters from A-Z a-z 0-9 _ - . : |, other than ".", ".." and "__*__"',
  );

const nameSchema = z.string().overwrite(normalizeName).max(MAX_DISPLAY_NAME_LENGTH);

/** False for an empty name and for one that contains an e-mail address. */
function isPublicName(name: string): boolean {
  return resolveDisplayName(name) === name;
}

export const displayNameSchema = nameSchema.pipe(
  z.string().refine(isPublicName, 'Expected a name that is not empty or an e-mail address'),
);

export const profileRequestSchema = z.strictObject({
  displayName: displayNameSchema.optional(),
  goalAmountCents: centsSchema.optional(),
});
export type ProfileRequest = z.infer<typeof profileRequestSchema>;

export const pledgeRequestSchema = z
  .strictObject({
    walkerId: idSchema,
    // Refusing an e-mail address would leave a real pledge out of the totals, so it is dropped.
    supporterName: nameSchema.transform((name) => (isPublicName(name) ? name : '')),
    type: pledgeSchema.shape.type,
    amountCents: centsSchema.positive(),
    capCents: centsSchema.positive().nullable().default(null),
    status: pledgeSchema.shape.status.optional(),
    finalAmountCents: centsSchema.nullable().default(null),
  })
  .refine(({ type, capCents }) => type === 'perKm' || capCents === null, {
    path: ['capCents'],
    error: 'Expected null when type is "fixed"',
  });
export type PledgeRequest = z.input<typeof pledgeRequestSchema>;

/** A cursor is `{combinedMeters}~{teamId}` of the previous page's last team. */
const cursorSchema = z
  .string()
  .transform((cursor): unknown => cursor.split('~'))
  .pipe(z.tuple([z.coerce.number().int(), idSchema], 'Expected a nextCursor value'));

export const leaderboardQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: cursorSchema.optional(),
});
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;
