import { runAdminProcess } from './runAdminTool';

void runAdminProcess(process.argv.slice(2));
