import { requireCity } from '../../src/modules/cities/cities.service.js';
import { roundToCell } from '../../src/rules/distance.js';
import { LISBON } from '../create-member.js';
import type { DevContext } from '../dev-context.js';
import { refreshDemoActivity } from './activity.js';
import { seedChat } from './chat.js';
import { addDemoMembers } from './demo-members.js';
import { seedGifts } from './gifts.js';
import { addLoginMembers } from './login-members.js';
import { seedModeration } from './moderation.js';
import { lisbonPopulation, remotePopulations } from './populations.js';
import { seedRelationships } from './relationships.js';
import type { SeededMembers } from './seeded-members.js';
import { seedViewers } from './viewers.js';
import { seedWallet } from './wallet.js';

async function addRemoteMembers(context: DevContext): Promise<void> {
  for (const population of Object.values(remotePopulations)) {
    const { center } = requireCity(population.cityId);
    await addDemoMembers(context, { ...population, center, meanDistanceKm: 3 });
  }
}

/** Fills an empty database. Apart from ids and times, every run gives the same data. */
export async function seedDatabase(context: DevContext): Promise<SeededMembers> {
  const loginMembers = await addLoginMembers(context);
  const nearbyMembers = await addDemoMembers(context, {
    ...lisbonPopulation,
    center: roundToCell(LISBON.latitude, LISBON.longitude),
    meanDistanceKm: 7,
  });
  await addRemoteMembers(context);
  await refreshDemoActivity(context);

  const members = { ...loginMembers, nearbyMembers };
  await seedWallet(context, members);
  await seedViewers(context, members);
  await seedChat(context, members);
  await seedGifts(context, members);
  await seedModeration(context, members);
  // Last, since it blocks members that the other seeds need to reach.
  await seedRelationships(context, members);
  return members;
}
