import { createEmulatorContext } from '../functions/emulatorContext';
import { seedEmulators } from './seedEmulators';

void seedEmulators(createEmulatorContext());
