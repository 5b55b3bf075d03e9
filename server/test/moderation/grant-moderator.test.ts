import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { getTestDatabaseUrl, setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

function runCommand(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/grant-moderator.ts', ...commandArguments],
    { env: { ...process.env, DATABASE_URL: getTestDatabaseUrl() } },
  );
}

test('the command grants the role to an address as it is typed', async () => {
  const member = await server.createMember({ email: 'alex@lapel.example' });
  await runCommand(' Alex@Lapel.example ');
  await member.api.get('/moderation/reports').expect(200);
});

test('--revoke takes the role away', async () => {
  const moderator = await server.createMember({ role: 'moderator' });
  await runCommand(moderator.email, '--revoke');
  await moderator.api.get('/moderation/reports').expect(403);
});

test('an unknown address fails and is named', async () => {
  await expect(runCommand('nobody@lapel.example')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('nobody@lapel.example'),
  });
});
