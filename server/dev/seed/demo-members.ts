import type { Faker } from '@faker-js/faker';
import { asc, like } from 'drizzle-orm';
import { catalog } from '../../src/catalog.js';
import type { Context } from '../../src/context.js';
import { users } from '../../src/database/schema/accounts.js';
import { findCityForCell, type City } from '../../src/modules/cities/cities.service.js';
import { KM_PER_E2, RADIANS_PER_E2, type Cell } from '../../src/rules/distance.js';
import { addDuration, DAY_MS } from '../../src/utils/time.js';
import { createMember, type MemberOptions } from '../create-member.js';
import { getCyclicItem } from '../cyclic-item.js';
import { createBio } from './bios.js';
import type { Identity } from './populations.js';
import { createVariants, getPortraitSet, type PortraitSet } from './portrait-pool.js';
import { storePortraits } from './portraits.js';
import { createRandom } from './random.js';
import type { SeededMember } from './seeded-members.js';

const CONCURRENT_MEMBER_COUNT = 8;
const CITY_ONLY_INTERVAL = 14;
const PENDING_PHOTO_INTERVAL = 37;

// prettier-ignore
const INACTIVE_MINUTES = [0, 20, 0, 75, 8, 190, 0, 35, 1500, 0, 130, 420, 50, 3000, 0, 700, 7500];

interface Area {
  center: Cell;
  meanDistanceKm: number;
  memberCount: number;
  identities: Identity[];
}

/** How long ago the demo member with this number was last active. */
export function getDemoInactiveMinutes(memberNumber: number): number {
  return getCyclicItem(INACTIVE_MINUTES, memberNumber);
}

/** The demo members in order of creation: an index in the list is the member's number. */
export async function listDemoMemberIds({ database }: Context): Promise<string[]> {
  const rows = await database
    .select({ id: users.id })
    .from(users)
    .where(like(users.authSubject, 'demo-%@lapel.example'))
    .orderBy(asc(users.authSubject));
  return rows.map(({ id }) => id);
}

/** The birth date of a man who turned `age` about four months ago. */
export function getBirthDate(age: number, now: Date): string {
  return addDuration(now, -(age * 365.25 + 120) * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Distances grow with `index` and follow an exponential distribution, like a real city's. */
function pickCell(random: Faker, area: Area, index: number): Cell {
  const distanceKm =
    random.number.float({ min: 0.3, max: 2.5 }) -
    area.meanDistanceKm * Math.log(1 - index / area.memberCount);
  const bearing = random.number.float(2 * Math.PI);
  const { latitudeE2, longitudeE2 } = area.center;
  const northE2 = (distanceKm * Math.cos(bearing)) / KM_PER_E2;
  const eastE2 =
    (distanceKm * Math.sin(bearing)) / (KM_PER_E2 * Math.cos(latitudeE2 * RADIANS_PER_E2));
  return {
    latitudeE2: Math.round(Math.max(-9000, Math.min(9000, latitudeE2 + northE2))),
    longitudeE2: Math.round(Math.max(-18_000, Math.min(18_000, longitudeE2 + eastE2))),
  };
}

function createLocationOptions(city: City, cell: Cell, isCityOnly: boolean): MemberOptions {
  const position = isCityOnly ? city.center : cell;
  return {
    mode: isCityOnly ? 'city' : 'approximate',
    latitude: position.latitudeE2 / 100,
    longitude: position.longitudeE2 / 100,
    cityId: city.id,
    cityName: city.name,
  };
}

function createProfileOptions(random: Faker, hasGrayHair: boolean, now: Date): MemberOptions {
  const { helpers, number } = random;
  const pickOptional = <Value>(values: readonly Value[]) =>
    helpers.maybe(() => helpers.arrayElement(values), { probability: 0.75 }) ?? null;
  const age = hasGrayHair ? number.int({ min: 48, max: 66 }) : 23 + number.int(11) + number.int(12);
  return {
    ...createBio(random),
    birthDate: getBirthDate(age, now),
    lookingFor: helpers.arrayElements(catalog.lookingFor, { min: 1, max: 3 }),
    heightCm: pickOptional([164 + number.int(15) + number.int(15)]),
    bodyType: pickOptional(catalog.bodyTypes),
    position: pickOptional(catalog.positions),
    relationship: pickOptional(['single', 'single', 'single', ...catalog.relationships] as const),
    joinedDaysAgo: helpers.arrayElement([2, 5, 40, 75, 120, 200, 260, 330, 410, 500]),
    isPremium: random.datatype.boolean(0.15),
  };
}

/** Gives consecutive members with one skin tone consecutive sets, so that few share a face. */
function createPortraitSetPicker(firstIndex: number): (identity: Identity) => PortraitSet {
  const nextIndexes = new Map<string, number>();
  return ({ skinTone }) => {
    const index = nextIndexes.get(skinTone) ?? firstIndex;
    nextIndexes.set(skinTone, index + 1);
    return getPortraitSet(skinTone, index);
  };
}

/** Adds members with photos around `area.center`, and returns them from the center outwards. */
export async function addDemoMembers(context: Context, area: Area): Promise<SeededMember[]> {
  const firstNumber = (await listDemoMemberIds(context)).length;
  const city = findCityForCell(area.center);
  const pickPortraitSet = createPortraitSetPicker(firstNumber);

  async function addMember(index: number): Promise<SeededMember> {
    const memberNumber = firstNumber + index;
    const random = createRandom(`member-${memberNumber}`);
    const identity = getCyclicItem(area.identities, memberNumber);
    const portraitSet = pickPortraitSet(identity);
    const isCityOnly = index % CITY_ONLY_INTERVAL === 8;
    const member = await createMember(context, {
      email: `demo-${String(memberNumber).padStart(4, '0')}@lapel.example`,
      displayName: identity.displayName,
      languages: identity.languages,
      inactiveMinutes: getDemoInactiveMinutes(memberNumber),
      ...createProfileOptions(random, portraitSet.hasGrayHair, context.clock.now()),
      ...createLocationOptions(city, pickCell(random, area, index), isCityOnly),
    });
    await storePortraits(context, member.id, portraitSet);
    if (memberNumber % PENDING_PHOTO_INTERVAL === 7) {
      const variants = createVariants(`pending-${memberNumber}`, 1);
      await storePortraits(context, member.id, { ...portraitSet, variants }, 'pending');
    }
    return member;
  }

  const members: SeededMember[] = [];
  while (members.length < area.memberCount) {
    const length = Math.min(CONCURRENT_MEMBER_COUNT, area.memberCount - members.length);
    const batch = Array.from({ length }, (_, offset) => addMember(members.length + offset));
    members.push(...(await Promise.all(batch)));
  }
  return members;
}
