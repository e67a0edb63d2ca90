import { type WalkEvent, walkEventSchema } from '@twende/core';
import { type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';

import type { Database } from '../../shared/database';
import { parseDocument } from '../shared/documents';
import {
  applyEventOptions,
  type EventOptions,
  validateChangeWithPledges,
  validateCurrencyChange,
} from './eventOptions';
import { getRecountMarker, isRecountPending, PENDING_RECOUNT_MESSAGE } from './recount.service';

export const MISSING_EVENT_MESSAGE = 'No event is set up. Run "event set".';

/** The fields from which a walker's total, milestones or goal derive. */
const RECOUNT_FIELDS = ['startDate', 'endDate', 'currency'] as const;

function parseEvent(snapshot: DocumentSnapshot): WalkEvent | null {
  if (!snapshot.exists) return null;
  return parseDocument(snapshot.ref.path, snapshot.data(), walkEventSchema);
}

export async function findEvent(database: Database): Promise<WalkEvent | null> {
  return parseEvent(await database.event.get());
}

export async function requireEvent(database: Database): Promise<WalkEvent> {
  const event = await findEvent(database);
  if (!event) throw new Error(MISSING_EVENT_MESSAGE);
  return event;
}

/** Throws unless every stored total and flagged day count reflects the event's current dates. */
export async function requireRecountedEvent(database: Database): Promise<WalkEvent> {
  const event = await requireEvent(database);
  if (await isRecountPending(database)) throw new Error(PENDING_RECOUNT_MESSAGE);
  return event;
}

/** Validates and stores the event. A change that needs a recount marks one as pending. */
export function saveEvent(database: Database, options: EventOptions): Promise<WalkEvent> {
  return database.firestore.runTransaction(async (transaction) => {
    const previous = parseEvent(await transaction.get(database.event));
    const event = applyEventOptions(previous, options);
    if (previous) {
      const pledges = await transaction.get(database.pledges.select().limit(1));
      if (!pledges.empty) validateChangeWithPledges(previous, options);
      validateCurrencyChange(previous, options);
    }

    transaction.set(database.event, event);
    if (RECOUNT_FIELDS.some((field) => event[field] !== previous?.[field])) {
      transaction.set(getRecountMarker(database), { requestedAt: FieldValue.serverTimestamp() });
    }
    return event;
  });
}
