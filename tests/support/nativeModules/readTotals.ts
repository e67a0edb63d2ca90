import { listDayRanges } from '@twende/core';

import type { DailyTotal, HealthService } from '../../../src/shared/services';

export async function readTotals(health: HealthService, startDate: string, endDate = startDate) {
  const totals: DailyTotal[] = [];
  await health.readDailyTotals(listDayRanges(startDate, endDate), (total) => totals.push(total));
  return totals;
}
