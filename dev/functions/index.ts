// Must stay first: the Firebase CLI's discovery process does not inherit these variables.
import '../emulators/applyEnvironment';

import { createFunctions } from '../../functions/src/createFunctions';
import { createEmulatorContext } from './emulatorContext';

export = createFunctions(createEmulatorContext(), []);
