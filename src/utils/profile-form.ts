import type { ProfileFields } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';
import { countCodePoints } from './text';

export type ProfileTextField = 'displayName' | 'bio';
type ProfileProblem = 'nameTooShort' | 'nameTooLong' | 'bioTooLong';

/** Mirrors the server's length rules, so that an offline edit is checked too. */
export function findProfileProblems({
  displayName,
  bio,
}: Pick<ProfileFields, ProfileTextField>): Partial<Record<ProfileTextField, ProfileProblem>> {
  const problems: Partial<Record<ProfileTextField, ProfileProblem>> = {};
  const nameLength = countCodePoints(displayName.replace(/\s+/g, ' '));
  if (nameLength < limits.displayNameMinLength) problems.displayName = 'nameTooShort';
  if (nameLength > limits.displayNameMaxLength) problems.displayName = 'nameTooLong';
  if (countCodePoints(bio) > limits.bioMaxLength) problems.bio = 'bioTooLong';
  return problems;
}

/** The fields of `draft` whose values differ from those of `saved`. */
export function getChangedFields(
  saved: ProfileFields,
  draft: Partial<ProfileFields>,
): Partial<ProfileFields> {
  return Object.fromEntries(
    Object.entries(draft).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(saved[name as keyof ProfileFields]),
    ),
  );
}
