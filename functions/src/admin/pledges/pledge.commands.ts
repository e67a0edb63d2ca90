import path from 'node:path';

import { formatLocalDate, getEventPhase, type WalkEvent } from '@twende/core';
import type { Command } from 'commander';

import { requireRecountedEvent } from '../event/event.service';
import { countFlaggedDays } from '../review/review.service';
import type { CommandDependencies } from '../shared/commandDependencies';
import { createListError } from '../shared/errors';
import { formatAmount, formatCount } from '../shared/formats';
import type { Terminal } from '../shared/terminal';
import { readPledgeBills } from './pledgeBills';
import { exportPledges } from './pledgeExport';

const EXAMPLES = `
Example:
  npm run admin -- --project my-project pledges export pledges.csv`;

function printBillingWarnings(terminal: Terminal, event: WalkEvent, flaggedDayCount: number): void {
  if (flaggedDayCount > 0) {
    terminal.printWarning(
      `The amounts exclude ${formatCount(flaggedDayCount, 'flagged day')}. Run "days list" before billing.`,
    );
  }
  if (getEventPhase(formatLocalDate(new Date()), event) !== 'ended') {
    terminal.printWarning(`The event runs until ${event.endDate}, so the amounts are not final.`);
  }
}

export function addPledgeCommands(
  program: Command,
  { terminal, openConnection }: CommandDependencies,
): void {
  program
    .command('pledges')
    .description('export the pledges for billing')
    .addHelpText('afterAll', EXAMPLES)
    .command('export')
    .description('write a CSV file with the amount that each supporter owes')
    .argument('<file>', 'the file to create')
    .action(async (fileName: string) => {
      const filePath = path.resolve(fileName);
      const { database } = await openConnection();
      const event = await requireRecountedEvent(database);
      const flaggedDayCount = await countFlaggedDays(database);
      const bills = readPledgeBills(database, terminal.trackProgress('Pledges'));
      const summary = await exportPledges(bills, event.currency, filePath);

      terminal.printResult(`Wrote ${formatCount(summary.pledgeCount, 'pledge')} to ${filePath}`);
      terminal.printResult(`Owed: ${formatAmount(summary.owedCents, event.currency)}`);
      terminal.printResult(`Paid: ${formatAmount(summary.paidCents, event.currency)}`);
      printBillingWarnings(terminal, event, flaggedDayCount);

      const failures = summary.malformedPledges.map(
        ({ pledgeId, failure }) => `${pledgeId}: ${failure}`,
      );
      if (failures.length > 0) {
        throw createListError(
          `The file has no amount for ${formatCount(failures.length, 'pledge')}:`,
          failures,
        );
      }
    });
}
