import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings, serverSettingsSchema } from './settings';

const example = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
const SECRET_KEY = 'k'.repeat(32);
const required = { ...parseEnv(example), SECRET_KEY };
const uncommented = { ...parseEnv(example.replace(/^#(?=[A-Z_]+=)/gm, '')), SECRET_KEY };

test('.env.example names every setting, and no other', () => {
  expect(Object.keys(uncommented).sort()).toEqual(Object.keys(serverSettingsSchema.shape).sort());
});

test('.env.example shows the real defaults, and holds no usable key', () => {
  expect(readSettings(uncommented)).toEqual(readSettings(required));
  expect(() => readSettings(parseEnv(example))).toThrow('SECRET_KEY is not set.');
});

test('every missing or wrong setting is named, and its value is not', () => {
  const env = { ...required, DATABASE_URL: ' ', SMTP_URL: 'user:hunter2@mail' };
  expect(() => readSettings(env)).toThrow(
    /^DATABASE_URL is not set\.\nSMTP_URL is not valid\. Expected an smtp:\/\/ or smtps:\/\/ address\.$/,
  );
});

test.each([
  ['PORT', 'eighty'],
  ['CORS_ORIGINS', '*'],
  ['TRUSTED_PROXIES', 'true'],
  ['PUBLIC_URL', 'api.example.com'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...required, [name]: value })).toThrow(`${name} is not valid.`);
});
