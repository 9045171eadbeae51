import { once } from 'node:events';
import { startPreview } from '../../dev/run/preview';

const stop = await startPreview(Number(process.argv[2]));
await once(process, 'SIGTERM');
await stop();
process.exit(0);
