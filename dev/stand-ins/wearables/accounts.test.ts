import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { loadAccounts } from './accounts';

it('keeps a grant across a restart', () => {
  const folder = mkdtempSync(join(tmpdir(), 'wearables-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'cache/accounts.json');
  const pair = { access: '7.a', refresh: '7.r', expiresAt: 1 };

  const before = loadAccounts(file);
  before.open('oura', '7').pairs.push(pair);
  before.save();
  expect(loadAccounts(file).find('oura', '7')?.pairs).toEqual([pair]);
});
