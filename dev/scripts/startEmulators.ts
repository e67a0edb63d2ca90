import { runWithEmulators } from '../emulators/runWithEmulators';

void runWithEmulators('tsx dev/emulators/waitForInterrupt.ts');
