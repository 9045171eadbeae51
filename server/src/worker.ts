import { startWorker } from './jobs/start-worker';
import { runProcess } from './run-process';

await runProcess(startWorker);
