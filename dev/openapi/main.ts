import { writeFileSync } from 'node:fs';
import { describeApi } from './describe-api';

writeFileSync('docs/openapi.json', JSON.stringify(describeApi()));
