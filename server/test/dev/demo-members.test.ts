import { expect, test } from 'vitest';
import { addDemoMembers } from '../../dev/seed/demo-members.js';
import { lisbonPopulation } from '../../dev/seed/populations.js';
import { clearDatabase } from '../../dev/database.js';
import { profiles } from '../../src/database/schema/profiles.js';
import { roundToCell } from '../../src/rules/distance.js';
import { positions } from '../location/support.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

function addMembersInBerlin() {
  const center = roundToCell(positions.berlin.latitude, positions.berlin.longitude);
  const area = { ...lisbonPopulation, center, meanDistanceKm: 3, memberCount: 3 };
  return addDemoMembers(server.context, area);
}

async function listProfiles() {
  const rows = await server.context.database.select().from(profiles).orderBy(profiles.displayName);
  return rows.map(({ userId, mainPhotoId, ...profile }) => profile);
}

test('demo members appear in the grid of their area, with photos', async () => {
  await addMembersInBerlin();
  const reader = await server.createMember(positions.berlin);
  const response = await reader.api
    .post('/discover/search')
    .send({ mode: 'nearby', radiusKm: 10, filters: { hasPhoto: true } });
  expect(response.body.members).toHaveLength(3);
});

test('two runs create the same profiles', async () => {
  await addMembersInBerlin();
  const firstProfiles = await listProfiles();
  await clearDatabase(server.context.database);
  await addMembersInBerlin();
  expect(await listProfiles()).toEqual(firstProfiles);
});
