import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '@/context/dependencies';
import type { LocationUpdate, SetupCompletion } from '@/services/generated/api';
import { updateLocation } from '@/services/location.service';
import { cacheMe, meQueryKey } from '@/services/me.service';
import { completeSetup } from '@/services/setup.service';
import { setupChanged, setupCompleted } from '@/store/setup.slice';
import { playHaptic } from '@/utils/haptics';
import { resolveSetupStep, setupSteps } from '@/utils/setup-steps';
import { useMe } from './use-me';
import { useAppDispatch, useAppSelector } from './use-store';

export function useSetupStep() {
  const { queryClient } = useDependencies();
  const dispatch = useAppDispatch();
  const savedStep = useAppSelector((state) => state.setup.step);
  const step = resolveSetupStep(useMe(), savedStep);
  // Saving it keeps the step open when it becomes finished, such as after the first of six uploads.
  useEffect(() => {
    if (!savedStep) dispatch(setupChanged({ step }));
  }, [dispatch, savedStep, step]);
  // The stored account can predate the last step, if the app was closed right after it.
  useEffect(() => void queryClient.invalidateQueries({ queryKey: meQueryKey }), [queryClient]);

  function moveBy(offset: number) {
    dispatch(setupChanged({ step: setupSteps[setupSteps.indexOf(step) + offset] ?? step }));
  }
  return { step, goBack: () => moveBy(-1), goForward: () => moveBy(1) };
}

/** Not queued: the next step needs the server's answer, which names the city. */
export function useSaveFirstLocation() {
  const { apiClient, queryClient } = useDependencies();
  return useMutation({
    mutationFn: async (update: LocationUpdate) =>
      cacheMe(queryClient, await updateLocation(apiClient, update)),
  });
}

export function useCompleteSetup() {
  const { apiClient, queryClient, outbox } = useDependencies();
  const dispatch = useAppDispatch();
  return useMutation({
    async mutationFn(choices: SetupCompletion) {
      // Profile edits that were made offline must arrive first.
      await outbox.drain();
      cacheMe(queryClient, await completeSetup(apiClient, choices));
    },
    onSuccess() {
      playHaptic('success');
      dispatch(setupCompleted());
    },
  });
}
