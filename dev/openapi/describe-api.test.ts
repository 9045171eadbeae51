import { expect, test } from 'vitest';
import published from '../../docs/openapi.json';
import { describeApi } from './describe-api';

test('docs/openapi.json is what `npm run openapi` makes of the contract', () => {
  expect(published).toEqual(describeApi());
});
