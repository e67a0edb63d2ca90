import { roundToDisplayKm } from '@twende/core';
import type { Command } from 'commander';

import { reviewDay } from '../../progress/progress.service';
import { requireEvent, requireRecountedEvent } from '../event/event.service';
import type { CommandDependencies } from '../shared/commandDependencies';
import { createListError } from '../shared/errors';
import { formatCount, formatKilometers } from '../shared/formats';
import { parseDate } from '../shared/inputParsers';
import { findWalkerId, type FlaggedDay, listFlaggedDays } from './review.service';

const DECISIONS = [
  { name: 'clear', reviewStatus: 'cleared', description: 'count a flagged day' },
  { name: 'reject', reviewStatus: 'rejected', description: 'leave a flagged day out of the total' },
] as const;

const EXAMPLES = `
To reverse a decision, run the other command. Neither sends a notification.

Examples:
  npm run admin -- --project my-project days list
  npm run admin -- --project my-project days clear amina@example.org 2027-02-14
  npm run admin -- --project my-project days reject amina@example.org 2027-02-15`;

function buildTableRow({ date, steps, distanceMeters, walker }: FlaggedDay): object {
  return {
    Date: date,
    Steps: steps,
    Km: roundToDisplayKm(distanceMeters),
    Walker: walker.displayName,
    'E-mail': walker.email,
    Id: walker.id,
  };
}

export function addReviewCommands(
  program: Command,
  { terminal, openConnection }: CommandDependencies,
): void {
  const daysCommand = program
    .command('days')
    .description('list flagged days, and clear or reject one')
    .addHelpText('afterAll', EXAMPLES);

  daysCommand
    .command('list')
    .description('list the flagged days that await a decision')
    .action(async () => {
      const { database } = await openConnection();
      const event = await requireRecountedEvent(database);
      const onProgress = terminal.trackProgress('Walkers');
      const { days, failures } = await listFlaggedDays(database, event, onProgress);

      if (days.length > 0) terminal.printTable(days.map(buildTableRow));
      terminal.printResult(`${formatCount(days.length, 'flagged day')} to review.`);
      if (failures.length > 0) throw createListError('The list is incomplete:', failures);
    });

  for (const { name, reviewStatus, description } of DECISIONS) {
    daysCommand
      .command(name)
      .description(description)
      .argument('<walker>', "the walker's e-mail address or id")
      .argument('<date>', 'the day, as year-month-day', parseDate)
      .action(async (walker: string, date: string) => {
        const context = await openConnection();
        await requireEvent(context.database);
        const userId = await findWalkerId(context.database, walker);
        const progress = await reviewDay(context, userId, date, reviewStatus);

        // The phone may have raised the day since it was listed, so show what was decided on.
        const day = progress.activityByDate[date];
        if (day) {
          const values = `${formatCount(day.steps, 'step')}, ${formatKilometers(day.distanceMeters)}`;
          terminal.printResult(`${date} (${values}) is ${reviewStatus}.`);
        }
        terminal.printResult(`The walker's total is ${formatKilometers(progress.totalMeters)}.`);
      });
  }
}
