import type { WalkEvent } from '@twende/core';
import type { Command } from 'commander';

import type { ServerContext } from '../../shared/serverContext';
import type { CommandDependencies } from '../shared/commandDependencies';
import { describeError } from '../shared/errors';
import { formatAmount, formatCount, describeCurrency, describeDate } from '../shared/formats';
import {
  parseAmountOption,
  parseCurrency,
  parseDate,
  parsePositiveAmountOption,
} from '../shared/inputParsers';
import type { Terminal } from '../shared/terminal';
import { findEvent, MISSING_EVENT_MESSAGE, requireEvent, saveEvent } from './event.service';
import { countEventDays, type EventOptions } from './eventOptions';
import { isRecountPending, PENDING_RECOUNT_MESSAGE, recountWalkers } from './recount.service';

const SET_EXAMPLES = `
A new event needs --start, --end, --currency and --goal. After that, give only
what changes. New dates or a new currency start a recount of every walker.

Examples:
  npm run admin -- --project my-project event set --start 2027-02-01 \\
    --end 2027-03-14 --currency KES --goal 60,000 --school-day-cost 350
  npm run admin -- --project my-project event set --end 2027-03-21`;

function describeEvent(event: WalkEvent): string {
  const formatSetting = (cents = 0): string =>
    cents > 0 ? formatAmount(cents, event.currency) : 'none';
  return [
    `Route:           ${event.name}, ${event.lengthKm} km`,
    `First day:       ${describeDate(event.startDate)}`,
    `Last day:        ${describeDate(event.endDate)}`,
    `Duration:        ${formatCount(countEventDays(event), 'day')}`,
    `Currency:        ${describeCurrency(event.currency)}`,
    `Default goal:    ${formatSetting(event.defaultGoalCents)}`,
    `School-day cost: ${formatSetting(event.schoolDayCostCents)}`,
  ].join('\n');
}

async function runRecount(context: ServerContext, terminal: Terminal): Promise<void> {
  terminal.printStatus('Recounting every walker. If this is interrupted, run "event recount".');
  try {
    const walkerCount = await recountWalkers(context, terminal.trackProgress('Walkers'));
    terminal.printResult(`Recounted ${formatCount(walkerCount, 'walker')}.`);
  } catch (error) {
    // The transactions of an interrupted run hold their locks for up to a minute.
    throw new Error(
      `${describeError(error)}\nThe recount is incomplete. It is safe to repeat: wait a minute, then run "event recount".`,
      { cause: error },
    );
  }
}

export function addEventCommands(
  program: Command,
  { terminal, openConnection }: CommandDependencies,
): void {
  const eventCommand = program.command('event').description('show, set up or change the event');

  eventCommand
    .command('show')
    .description("print the event's settings")
    .action(async () => {
      const { database } = await openConnection();
      const event = await findEvent(database);
      terminal.printResult(event ? describeEvent(event) : MISSING_EVENT_MESSAGE);
      if (await isRecountPending(database)) terminal.printWarning(PENDING_RECOUNT_MESSAGE);
    });

  eventCommand
    .command('set')
    .description('set up the event, or change its settings')
    .option('--start <date>', 'the first day that counts, as year-month-day', parseDate)
    .option('--end <date>', 'the last day that counts', parseDate)
    .option('--currency <code>', 'the ISO 4217 currency of every amount', parseCurrency)
    .option('--goal <amount>', "a new walker's fundraising goal, or 0 for none", parseAmountOption)
    .option('--school-day-cost <amount>', 'the cost of a day of school', parsePositiveAmountOption)
    .option('--no-school-day-cost', 'stop showing pledges as days of school')
    .option('--keep-pledges', 'postpone an event that has pledges past its end')
    .addHelpText('after', SET_EXAMPLES)
    .action(async (options: EventOptions, command: Command) => {
      if (Object.keys(options).length === 0) command.error('error: no setting was given');
      const context = await openConnection();
      const event = await saveEvent(context.database, options);
      terminal.printResult(`Saved the event.\n${describeEvent(event)}`);
      // The marker is persistent, so repeating an interrupted command finishes its recount.
      if (await isRecountPending(context.database)) await runRecount(context, terminal);
    });

  eventCommand
    .command('recount')
    .description("recount every walker's total; safe to repeat")
    .action(async () => {
      const context = await openConnection();
      await requireEvent(context.database);
      await runRecount(context, terminal);
    });
}
