import { expect, test } from 'vitest';
import { reports } from '../../src/database/schema/moderation.js';
import { copyPhotoAsEvidence } from '../../src/modules/photos/photo-storage.js';
import { purgeEvidenceJob } from '../../src/modules/reports/reports.jobs.js';
import { DAY_MS, HOUR_MS } from '../../src/utils/time.js';
import { createPhoto, listMediaFiles } from '../support/photos.js';
import { setUpTestServer } from '../support/test-server.js';
import { createReportMembers, decideReport, reportMember } from './support.js';

const server = setUpTestServer();

const FILES_PER_PHOTO = 2;

async function purgeAfter(durationMs: number) {
  server.clock.advance(durationMs);
  await purgeEvidenceJob.run(server.context);
  return {
    reportCount: await server.context.database.$count(reports),
    photoCount: (await listMediaFiles(server.context)).length / FILES_PER_PHOTO,
  };
}

async function createReportWithPhoto() {
  const { reporter, target, moderator } = await createReportMembers(server);
  await createPhoto(server.context, target.id);
  return { moderator, reportId: await reportMember(reporter, target) };
}

test('an open report keeps its evidence', async () => {
  await createReportWithPhoto();
  expect(await purgeAfter(365 * DAY_MS)).toEqual({ reportCount: 1, photoCount: 2 });
});

test('a closed report and its photo copies are purged after 90 days', async () => {
  const { moderator, reportId } = await createReportWithPhoto();
  await decideReport(moderator, reportId, { kind: 'dismiss' });
  expect(await purgeAfter(89 * DAY_MS)).toEqual({ reportCount: 1, photoCount: 2 });
  expect(await purgeAfter(DAY_MS)).toEqual({ reportCount: 0, photoCount: 1 });
});

test('a copy that never got its report is purged after an hour', async () => {
  const member = await server.createMember();
  const photo = await createPhoto(server.context, member.id);
  await copyPhotoAsEvidence(server.context, photo.id);
  expect((await purgeAfter(0)).photoCount).toBe(2);
  expect((await purgeAfter(HOUR_MS)).photoCount).toBe(1);
});
