import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/context/dependencies';
import type { ProfileFields } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';
import { cacheMe, updateProfile } from '@/services/me.service';
import { isRetryable, RequestError } from '@/services/request-error';
import { formatError, formatRefusal } from '@/utils/format-error';
import { findProfileProblems, getChangedFields, type ProfileTextField } from '@/utils/profile-form';
import { useErrorToast } from './use-error-toast';
import { useIsOnline } from './use-is-online';
import { useMe } from './use-me';
import { useOutboxEntries } from './use-outbox';

export type ProfileForm = ReturnType<typeof useProfileForm>;

function getRefusedField(error: unknown): ProfileTextField | undefined {
  const parameter = error instanceof RequestError ? error.details.parameter : undefined;
  return parameter === 'displayName' || parameter === 'bio' ? parameter : undefined;
}

/**
 * A draft of the member's profile, for the profile field components. It starts with the
 * text of a queued edit that the server refused.
 */
export function useProfileForm() {
  const { t } = useTranslation();
  const { apiClient, queryClient, outbox } = useDependencies();
  const { profile } = useMe();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  // There is at most one entry, because a new edit absorbs the previous one.
  const [queuedEdit] = useOutboxEntries('profile');
  const refusedEdit = queuedEdit?.refusal ? queuedEdit : undefined;
  const pendingEdit = refusedEdit ? undefined : queuedEdit;
  const [draft, setDraft] = useState<Partial<ProfileFields>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const mutation = useMutation({
    mutationFn: async (changes: Partial<ProfileFields>) =>
      cacheMe(queryClient, await updateProfile(apiClient, changes)),
  });

  const values = { ...profile, ...refusedEdit?.payload, ...draft };
  const changes = getChangedFields(profile, values);
  const hasChanges = Object.keys(changes).length > 0;
  const problems = findProfileProblems(values);

  function getFieldError(field: ProfileTextField): string | undefined {
    const problem = problems[field];
    if (isSubmitted && problem) return t(`profile.form.problems.${problem}`, limits);
    if (getRefusedField(mutation.error) === field) return formatError(t, mutation.error);
    const refusal = field in draft ? undefined : refusedEdit?.refusal;
    return refusal?.details.parameter === field ? formatRefusal(t, refusal) : undefined;
  }

  /** Sends directly when it can, so that refused text is still in the form. Else it queues. */
  async function sendChanges(): Promise<void> {
    if (isOnline && !pendingEdit) {
      try {
        return await mutation.mutateAsync(changes);
      } catch (error) {
        if (!isRetryable(error)) throw error;
      }
    }
    outbox.enqueue('profile', { ...pendingEdit?.payload, ...changes });
    if (pendingEdit) outbox.discard(pendingEdit.clientId);
  }

  function discardDraft(): void {
    setDraft({});
    if (refusedEdit) outbox.discard(refusedEdit.clientId);
  }

  return {
    values,
    hasChanges,
    discardDraft,
    isSaving: mutation.isPending,
    errors: { displayName: getFieldError('displayName'), bio: getFieldError('bio') },

    update(fields: Partial<ProfileFields>): void {
      if (mutation.isError) mutation.reset();
      setDraft((current) => ({ ...current, ...fields }));
    },

    /** Resolves to false when a field is invalid or refused; the draft is then kept. */
    async save(): Promise<boolean> {
      setIsSubmitted(true);
      if (Object.keys(problems).length > 0) return false;
      try {
        if (hasChanges) await sendChanges();
      } catch (error) {
        if (!getRefusedField(error)) showError(error);
        return false;
      }
      discardDraft();
      return true;
    },
  };
}
