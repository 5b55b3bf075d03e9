import { resolveSetupStep } from '@/utils/setup-steps';
import { buildMe, buildPhoto } from '../support/factories';

const namelessProfile = { ...buildMe().profile, displayName: '' };

test.each([
  ['name', null, { profile: namelessProfile }],
  ['photos', null, { photos: [] }],
  ['about', null, { location: null }],
  ['visibility', null, {}],
  ['details', 'details', {}],
  ['location', 'visibility', { location: null }],
  ['photos', 'visibility', { photos: [buildPhoto({ state: 'hidden' })] }],
])('setup resumes at %s with the saved step %s (case %#)', (expectedStep, savedStep, overrides) => {
  expect(resolveSetupStep(buildMe(overrides), savedStep)).toBe(expectedStep);
});
