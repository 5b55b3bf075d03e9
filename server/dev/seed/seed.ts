import type { DevContext } from '../dev-context.js';
import { createMember } from '../create-member.js';
import { testLogins } from '../test-logins.js';

export async function seedDatabase(context: DevContext): Promise<void> {
  await createMember(context, { email: testLogins.free.email, points: 160 });
  await createMember(context, { email: testLogins.premium.email, isPremium: true });
  await createMember(context, { email: testLogins.moderator.email, role: 'moderator' });
}
