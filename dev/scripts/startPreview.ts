import { runWithEmulators } from '../emulators/runWithEmulators';
import { PREVIEW_COMMAND, WEBSITE_COMMAND } from './previewCommands';

const COMMANDS = [
  'tsx dev/seed/main.ts',
  'tsx dev/scripts/printPreviewDetails.ts',
  `concurrently --kill-others-on-fail --names preview,website "${PREVIEW_COMMAND}" "${WEBSITE_COMMAND}"`,
];

void runWithEmulators(COMMANDS.join(' && '));
