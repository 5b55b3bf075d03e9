import type { Me } from '@/services/generated/api';
import { findUsablePhoto } from './own-profile';

/** The steps that follow the birth date, in order. */
export const setupSteps = ['name', 'photos', 'about', 'details', 'location', 'visibility'] as const;
export type SetupStep = (typeof setupSteps)[number];

function findFirstUnfinishedStep(me: Me): SetupStep {
  if (!me.profile.displayName) return 'name';
  if (!findUsablePhoto(me)) return 'photos';
  return me.location ? 'visibility' : 'location';
}

/**
 * The step to show: `savedStep`, unless an earlier required one is unfinished. On a device without
 * a saved step, the account decides, and the optional steps are offered until it has a location.
 */
export function resolveSetupStep(me: Me, savedStep: SetupStep | null): SetupStep {
  const unfinishedStep = findFirstUnfinishedStep(me);
  if (!savedStep) return unfinishedStep === 'location' ? 'about' : unfinishedStep;
  const isReachable = setupSteps.indexOf(savedStep) <= setupSteps.indexOf(unfinishedStep);
  return isReachable ? savedStep : unfinishedStep;
}
