import '../emulators/applyEnvironment';

import { runAdminProcess } from '../../functions/src/admin/runAdminTool';
import { EMULATOR_PROJECT_ID } from '../emulators/addresses';

void runAdminProcess([`--project=${EMULATOR_PROJECT_ID}`, ...process.argv.slice(2)]);
