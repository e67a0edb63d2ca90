import { CENTS_PER_UNIT, METERS_PER_KM } from '@twende/core';

import { formatCount } from '../shared/formats';
import { writeCsvFile } from './csvFile';
import type { MalformedPledge, PledgeBill } from './pledgeBills';

const COLUMNS = [
  'Pledge id',
  'Supporter',
  'Owed',
  'Paid',
  'Currency',
  'Status',
  'Type',
  'Amount',
  'Cap',
  'Km',
  'Walker',
  'Walker e-mail',
  'Created',
  'Note',
] as const;
type PledgeRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

interface ExportSummary {
  pledgeCount: number;
  owedCents: number;
  paidCents: number;
  malformedPledges: MalformedPledge[];
}

function buildNote({ walker }: PledgeBill): string | null {
  if (!walker?.contact) return "The walker's account is deleted.";
  if (walker.flaggedDayCount === 0) return null;
  return `Km excludes ${formatCount(walker.flaggedDayCount, 'flagged day')}.`;
}

function buildRow(bill: PledgeBill, currency: string): PledgeRow {
  const { pledge, walker } = bill;
  return {
    'Pledge id': bill.pledgeId,
    Supporter: pledge.supporterName,
    Owed: bill.owedCents / CENTS_PER_UNIT,
    Paid: bill.paidCents / CENTS_PER_UNIT,
    Currency: currency,
    Status: pledge.status,
    Type: pledge.type === 'perKm' ? 'per km' : 'fixed',
    Amount: pledge.amountCents / CENTS_PER_UNIT,
    Cap: pledge.capCents === null ? null : pledge.capCents / CENTS_PER_UNIT,
    Km: walker ? walker.totalMeters / METERS_PER_KM : null,
    Walker: walker?.contact?.displayName,
    'Walker e-mail': walker?.contact?.email,
    Created: pledge.createdAt,
    Note: buildNote(bill),
  };
}

/** Writes one row per pledge. A malformed pledge's row holds only its id and the cause. */
export async function exportPledges(
  bills: AsyncIterable<PledgeBill | MalformedPledge>,
  currency: string,
  filePath: string,
): Promise<ExportSummary> {
  const summary: ExportSummary = {
    pledgeCount: 0,
    owedCents: 0,
    paidCents: 0,
    malformedPledges: [],
  };

  async function* generateRows(): AsyncGenerator<PledgeRow> {
    for await (const bill of bills) {
      summary.pledgeCount += 1;
      if ('failure' in bill) {
        summary.malformedPledges.push(bill);
        yield { 'Pledge id': bill.pledgeId, Note: bill.failure };
      } else {
        summary.owedCents += bill.owedCents;
        summary.paidCents += bill.paidCents;
        yield buildRow(bill, currency);
      }
    }
  }

  await writeCsvFile(filePath, COLUMNS, generateRows());
  return summary;
}
