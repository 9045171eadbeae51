import { COLLECTIONS, recordSchemas } from '@dawnline/core/records/collections';
import { getTableColumns } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { TABLE_OF } from './collection-table';

test.each(COLLECTIONS)('a pull of %s sends no column that the contract lacks', (collection) => {
  const { userId, version, jsonBytes, ...sent } = getTableColumns(TABLE_OF[collection]);
  const schema = recordSchemas[collection];
  for (const { shape } of 'options' in schema ? schema.options : [schema]) {
    expect(Object.keys(sent).sort()).toEqual(Object.keys(shape).sort());
  }
});
