import type { Context } from '../../src/context.js';
import { createMember, type MemberOptions } from '../create-member.js';
import { testLogins } from '../test-logins.js';
import { getBirthDate } from './demo-members.js';
import type { Appearance, PortraitVariant } from './portrait-drawing.js';
import { storePortraits } from './portraits.js';
import type { SeededMembers, SeededMember } from './seeded-members.js';

const variants: PortraitVariant[] = [
  { face: 'smile', clothingColor: '8a6d3b', backdrop: 'periwinkle' },
  { face: 'calm', clothingColor: 'f3efe8', backdrop: 'sage', isMirrored: true },
  { face: 'cheeky', clothingColor: '3b4a6b', backdrop: 'peach' },
];

/** Creates the members behind the dev panel's test logins. All three are in Lisbon. */
export async function addLoginMembers(
  context: Context,
): Promise<Omit<SeededMembers, 'nearbyMembers'>> {
  async function addMember(
    age: number,
    appearance: Appearance,
    options: MemberOptions,
  ): Promise<SeededMember> {
    const birthDate = getBirthDate(age, context.clock.now());
    const member = await createMember(context, { birthDate, languages: ['pt', 'en'], ...options });
    await storePortraits(context, member.id, { appearance, variants });
    return member;
  }

  const free = await addMember(
    29,
    { head: 'noHair1', facialHair: 'full3', skinColor: 'b5733f', hairColor: '2c1b18' },
    {
      email: testLogins.free.email,
      displayName: 'Bruno',
      bio: 'Product designer, weekend hiker, loyal to one coffee kiosk. I know where the good sunsets are.',
      tags: ['coffee', 'hiking', 'design', 'liveMusic', 'cooking'],
      lookingFor: ['dates', 'friends'],
      heightCm: 180,
      bodyType: 'athletic',
      relationship: 'single',
    },
  );
  const premium = await addMember(
    36,
    { head: 'short4', facialHair: 'full', skinColor: 'edb98a', hairColor: '4a312c' },
    {
      email: testLogins.premium.email,
      displayName: 'Daniel',
      bio: 'Doctor, sea swimmer and ambitious home cook. Away a lot, always glad to be back.',
      tags: ['swimming', 'travel', 'cooking', 'wine', 'books'],
      lookingFor: ['dates', 'chat'],
      heightCm: 185,
      bodyType: 'average',
      relationship: 'single',
      isPremium: true,
      points: 900,
      latitude: 38.71,
      longitude: -9.14,
    },
  );
  const moderator = await addMember(
    44,
    { head: 'short2', facialHair: 'goatee2', skinColor: 'd99a68', hairColor: '2c1b18' },
    {
      email: testLogins.moderator.email,
      displayName: 'Alex',
      bio: 'Choir tenor and keeper of two elderly cats.',
      tags: ['cats', 'theater', 'volunteering'],
      lookingFor: ['friends'],
      role: 'moderator',
      latitude: 38.76,
      longitude: -9.17,
    },
  );
  return { free, premium, moderator };
}
