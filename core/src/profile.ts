import { z } from 'zod';

import { centsSchema, currencySchema } from './money';

/** The `users/{userId}` document of an account that has not been deleted. */
export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  teamId: z.string().nullable(),
  fundraisingSlug: z.string(),
  /** 0 means that no goal is set. */
  goalAmountCents: centsSchema,
  currency: currencySchema,
  stepsConnected: z.boolean(),
  createdAt: z.iso.datetime(),
  deletedAt: z.null(),
});
export type Profile = z.infer<typeof profileSchema>;
