import { buildMember } from './factories';

export function getInstant(offsetMs: number) {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function buildWallet(overrides = {}) {
  return {
    balance: 160,
    isDailyBonusClaimed: true,
    isProfileBonusClaimed: false,
    profileProgress: { hasPhoto: true, hasBio: true, tagCount: 2 },
    ...overrides,
  };
}

export function buildViewer(displayName: string, overrides = {}) {
  return {
    member: buildMember({ displayName }),
    viewedAt: getInstant(0),
    visitCount: 1,
    ...overrides,
  };
}

export function buildOverview(overrides = {}) {
  return {
    viewerCount: 5,
    newCount: 0,
    seenAt: getInstant(0),
    days: [9, 10, 11, 12, 13, 14, 15].map((day) => ({
      date: `2030-06-${String(day).padStart(2, '0')}`,
      viewCount: 1,
    })),
    freeViewers: ['Jonas', 'Idris', 'Henrik'].map((name) => buildViewer(name)),
    access: 'locked',
    openUntil: null,
    serverTime: getInstant(0),
    ...overrides,
  };
}
