import { expect, test } from 'vitest';
import { parseDatabaseUrl, parseSettings } from '../src/settings.js';

test('production settings have no default secret', () => {
  expect(() => parseSettings({})).toThrow('TOKEN_SECRET');
});

test.each([
  ['127.0.0.1', 'true'],
  ['database.example.com', null],
])('MySQL public key retrieval for host %s is %s', (host, expected) => {
  const url = parseDatabaseUrl({ DATABASE_URL: `mysql://lapel:password@${host}/lapel` });
  expect(new URL(url).searchParams.get('allowPublicKeyRetrieval')).toBe(expected);
});
