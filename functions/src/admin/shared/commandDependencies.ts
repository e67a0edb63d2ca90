import type { ServerContext } from '../../shared/serverContext';
import type { Terminal } from './terminal';

export interface CommandDependencies {
  terminal: Terminal;
  /** Connects to the project that `--project` names. */
  openConnection: () => Promise<ServerContext>;
}
