import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { locationSettings } from '../../database/schema/locations.js';
import { profiles } from '../../database/schema/profiles.js';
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
        mode: locationSettings.mode,
        cityName: locationSettings.cityName,
      })
      .from(profiles)
      .innerJoin(locationSettings, eq(locationSettings.userId, profiles.userId))
      .where(eq(profiles.userId, memberId)),
    listProfilePhotos(context.database, memberId),
  ]);
  if (!details) throw createUnavailableError();

  const { mode, cityName, ...profileFields } = details;
  return {
    ...summary,
    ...profileFields,
    cityName: mode === 'off' ? null : cityName,
    photos: photos.filter(({ state }) => state === 'approved'),
  };
}
