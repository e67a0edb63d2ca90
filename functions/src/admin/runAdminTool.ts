import { Command, CommanderError } from 'commander';

import { addEventCommands } from './event/event.commands';
import { addPledgeCommands } from './pledges/pledge.commands';
import { addReviewCommands } from './review/review.commands';
import type { CommandDependencies } from './shared/commandDependencies';
import { type ConnectionOptions, connectToProject } from './shared/connection';
import { describeError } from './shared/errors';
import { parseProjectId, parseTimeoutSeconds } from './shared/inputParsers';
import { createTerminal, type OutputStreams } from './shared/terminal';

const DEFAULT_TIMEOUT_SECONDS = 15;

const EXAMPLES = `
Examples:
  npm run admin -- --project my-project event show
  npm run admin -- --project my-project event set --end 2027-03-21
  npm run admin -- --project my-project days list
  npm run admin -- --project my-project days clear amina@example.org 2027-02-14
  npm run admin -- --project my-project pledges export pledges.csv

Sign in first with "gcloud auth application-default login".
docs/operations.md describes an event from set-up to billing.`;

/** Runs one command, and returns its exit code. */
export async function runAdminTool(args: string[], streams: OutputStreams): Promise<number> {
  const program = new Command('npm run admin --')
    .description('Set up a Twende event, review flagged days and export pledges.')
    .requiredOption('--project <id>', 'the Firebase project (required)', parseProjectId)
    .option(
      '--timeout <seconds>',
      'the timeout for the first response',
      parseTimeoutSeconds,
      DEFAULT_TIMEOUT_SECONDS,
    )
    .addHelpText('after', EXAMPLES)
    .configureHelp({ showGlobalOptions: true })
    .showHelpAfterError('Add --help for usage. npm passes on only the options that follow "--".')
    .configureOutput({
      writeOut: (text) => streams.stdout.write(text),
      writeErr: (text) => streams.stderr.write(text),
    })
    .exitOverride();

  const terminal = createTerminal(streams);
  const dependencies: CommandDependencies = {
    terminal,
    openConnection() {
      const options = program.opts<ConnectionOptions>();
      terminal.printStatus(`Project: ${options.project}`);
      return connectToProject(options);
    },
  };
  addEventCommands(program, dependencies);
  addReviewCommands(program, dependencies);
  addPledgeCommands(program, dependencies);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed its own errors, and also throws after printing the help.
    if (error instanceof CommanderError) return error.exitCode;
    terminal.printStatus(`error: ${describeError(error)}`);
    return 1;
  }
}

export async function runAdminProcess(args: string[]): Promise<void> {
  const exitCode = await runAdminTool(args, process);
  // Firestore retries an unanswered request for minutes, which would keep the process alive.
  if (exitCode !== 0) process.stdout.write('', () => process.exit(exitCode));
}
