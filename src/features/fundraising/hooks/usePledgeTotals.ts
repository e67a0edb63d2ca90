import { METERS_PER_KM, type PledgeTotals, summarizePledges } from '@twende/core';
import { useMemo } from 'react';

import { useSessionStore } from '../../../shared/session';
import { useActivity } from '../../activity';

export interface FundraisingTotals extends PledgeTotals {
  /** What the next km adds, after caps. */
  nextKmCents: number;
}

/** Values the pledges at the phone's own total, so they grow offline. Null until they load. */
export function usePledgeTotals(): FundraisingTotals | null {
  const pledges = useSessionStore('pledges', (state) => state.pledges);
  const { totalMeters } = useActivity();

  return useMemo(() => {
    if (!pledges) return null;
    const totals = summarizePledges(pledges, totalMeters);
    const nextTotals = summarizePledges(pledges, totalMeters + METERS_PER_KM);
    return { ...totals, nextKmCents: nextTotals.pledgedCents - totals.pledgedCents };
  }, [pledges, totalMeters]);
}
