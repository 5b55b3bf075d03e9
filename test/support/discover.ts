import { buildMember } from './factories';

export const buildTiles = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildMember({ displayName: `Member ${index}`, promotion: null }),
  );

export const buildPage = (members, overrides = {}) => ({
  members,
  nextCursor: null,
  widerSearch: null,
  ...overrides,
});
