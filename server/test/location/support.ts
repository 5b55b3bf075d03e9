import { eq } from 'drizzle-orm';
import { locationSettings } from '../../src/database/schema/locations.js';
import { searchRows } from '../../src/database/schema/search.js';
import { getPage } from '../discover/support.js';
import type { TestMember, TestServer } from '../support/test-server.js';

export const cityIds = { lisbon: 2267057, porto: 2735943, dubai: 292223, riyadh: 108410 };

export const positions = {
  lisbon: { latitude: 38.73, longitude: -9.15 },
  porto: { latitude: 41.17, longitude: -8.63 },
  berlin: { latitude: 52.52, longitude: 13.41 },
  dubai: { latitude: 25.11, longitude: 55.21 },
  abuDhabi: { latitude: 24.47, longitude: 54.37 },
  riyadh: { latitude: 24.71, longitude: 46.68 },
};

export function sendPosition(member: TestMember, position: object) {
  return member.api.put('/me/position').send(position);
}

export function sendLocation(member: TestMember, update: object) {
  return member.api.put('/me/location').send(update);
}

export async function getStoredLocation(server: TestServer, member: { id: string }) {
  const [location] = await server.context.database
    .select()
    .from(locationSettings)
    .where(eq(locationSettings.userId, member.id));
  return location;
}

export async function isListed(server: TestServer, member: { id: string }) {
  return (await server.context.database.$count(searchRows, eq(searchRows.userId, member.id))) > 0;
}

export async function searchNearby(member: TestMember, radiusKm = 50) {
  return (await getPage(member, { radiusKm })).members;
}
