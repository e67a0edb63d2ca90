import { runWithEmulators } from '../emulators/runWithEmulators';

const fileFilters = process.argv.slice(2).map((filter) => JSON.stringify(filter));

void runWithEmulators(`playwright test ${fileFilters.join(' ')} --project=screenshots`);
