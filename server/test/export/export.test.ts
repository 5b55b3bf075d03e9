import { expect, test } from 'vitest';
import { sendText } from '../chat/support.js';
import { createMemberWithData, personalValues } from '../deletion/support.js';
import { createReportMembers, decideReport, reportMember } from '../reports/support.js';
import { addFavorite, blockMember } from '../support/members.js';
import { createPhoto } from '../support/photos.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const getExport = (member) => member.api.get('/me/export').expect(200);

test('the export holds what he has given and written', async () => {
  const { member } = await createMemberWithData(server);
  const { text } = await getExport(member);
  for (const value of [...Object.values(personalValues), 'See you on Friday']) {
    expect(text).toContain(value);
  }
});

test('the export lists his profile and chat photos', async () => {
  const { member, photoIds } = await createMemberWithData(server);
  const { photos } = (await getExport(member)).body;
  expect(photos.map(({ id }) => id).sort()).toEqual(photoIds.sort());
});

test('he can read each photo of his export', async () => {
  const { member, photoIds } = await createMemberWithData(server);
  const { photos } = (await getExport(member)).body;
  expect(photos).toHaveLength(photoIds.length);
  for (const { id } of photos) await member.api.get(`/photos/${id}?size=full`).expect(200);
});

test('the export does not reveal who viewed, saved, wrote to, reported or blocked him', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await reporter.api.post(`/members/${target.id}/views`).expect(204);
  await addFavorite(reporter, target);
  await sendText(server, reporter, target, 'Private words');
  const reportId = await reportMember(reporter, target, { text: 'Reported words' });
  await decideReport(moderator, reportId, { kind: 'warn', reason: 'spam' });
  await blockMember(reporter, target);

  const { text } = await getExport(target);
  for (const value of [reporter.id, moderator.id, reportId, 'Private words', 'Reported words']) {
    expect(text).not.toContain(value);
  }
});

test('an open report about him does not change his export', async () => {
  const { reporter, target } = await createReportMembers(server);
  await createPhoto(server.context, target.id);
  const exportBeforeReport = await getExport(target);
  await reportMember(reporter, target);
  expect((await getExport(target)).body).toEqual(exportBeforeReport.body);
});

test('a dismissed report about him does not change his export', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  const exportBeforeReport = await getExport(target);
  await decideReport(moderator, await reportMember(reporter, target), { kind: 'dismiss' }).expect(
    204,
  );
  expect((await getExport(target)).body).toEqual(exportBeforeReport.body);
});

test('the export holds no credential or hash', async () => {
  const { member } = await createMemberWithData(server);
  expect((await getExport(member)).text).not.toMatch(/push-token|[\da-f]{64}/);
});

test('the export does not show which chat photo a moderator hid', async () => {
  const member = await server.createMember();
  await createPhoto(server.context, member.id, { purpose: 'chat', state: 'hidden' });
  expect((await getExport(member)).text).not.toContain('hidden');
});
