import { randomUUID } from 'node:crypto';

export const MEMBER_ID = '00000000-0000-4000-8000-000000000001';

export const testTokens = {
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
  memberId: MEMBER_ID,
};

export function buildPhoto(overrides = {}) {
  return { id: randomUUID(), thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI', ...overrides };
}

export function buildMe(overrides = {}) {
  return {
    id: MEMBER_ID,
    email: 'bruno@example.com',
    role: 'member',
    age: 29,
    isSetupComplete: true,
    isPremium: false,
    premiumUntil: null,
    profile: {
      displayName: 'Bruno',
      bio: '',
      tags: ['coffee'],
      lookingFor: ['dates'],
      heightCm: null,
      bodyType: null,
      position: null,
      relationship: null,
      languages: [],
    },
    photos: [buildPhoto({ state: 'approved' })],
    location: {
      mode: 'city',
      cityId: 2267057,
      cityName: 'Lisbon',
      protectedCountryCode: null,
      protectedCountryName: null,
    },
    privacy: { showInExplore: true, showInViewers: true, messageFrom: 'everyone' },
    notifications: { messages: true, gifts: true, viewers: true, feed: false },
    ...overrides,
  };
}

export function buildMember(overrides = {}) {
  return {
    id: randomUUID(),
    displayName: 'Rafael',
    age: 28,
    photo: buildPhoto(),
    isOnline: true,
    inactiveMinutes: 0,
    distanceKm: 2,
    cityName: null,
    isFavorite: false,
    ...overrides,
  };
}
