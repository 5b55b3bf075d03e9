import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { locationSettings } from '../../database/schema/locations.js';
import { profiles } from '../../database/schema/profiles.js';
import { limits } from '../../limits.js';
import { getMemberSummaries, type Requester } from '../../rules/member-summary.js';
import { createUnavailableError } from '../../rules/visibility.js';
import { listProfilePhotos } from '../photos/photo-storage.js';
import type { MemberProfile } from './members.schemas.js';

export async function getMemberProfile(
  context: Context,
  requester: Requester,
  memberId: string,
): Promise<MemberProfile> {
  const summary = (await getMemberSummaries(context, requester, [memberId])).get(memberId);
  if (!summary) throw createUnavailableError();

  const [[details], photos] = await Promise.all([
    context.database
      .select({
        bio: profiles.bio,
        tags: profiles.tags,
        lookingFor: profiles.lookingFor,
        heightCm: profiles.heightCm,
        bodyType: profiles.bodyType,
        position: profiles.position,
        relationship: profiles.relationship,
        languages: profiles.languages,
        cityName: locationSettings.cityName,
      })
      .from(profiles)
      .innerJoin(locationSettings, eq(locationSettings.userId, profiles.userId))
      .where(eq(profiles.userId, memberId)),
    listProfilePhotos(context.database, memberId),
  ]);
  if (!details) throw createUnavailableError();

  const { cityName, ...profileFields } = details;
  const isDistant = (summary.distanceKm ?? 0) > limits.defaultRadiusKm;
  return {
    ...summary,
    ...profileFields,
    cityName: isDistant ? cityName : summary.cityName,
    photos: photos.filter(({ state }) => state === 'approved'),
  };
}
