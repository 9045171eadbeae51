import { startApi } from './http/start-api';
import { runProcess } from './run-process';

await runProcess(startApi);
