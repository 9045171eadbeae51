import { startApi } from './http/start-api';
import { startWorker } from './jobs/start-worker';
import { runProcess } from './run-process';

await runProcess(startApi, startWorker);
