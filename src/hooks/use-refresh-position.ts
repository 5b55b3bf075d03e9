import { replaceEqualDeep } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import type { Me, Position } from '@/services/generated/api';
import { updatePosition } from '@/services/location.service';
import { meQueryKey } from '@/services/me.service';
import { readRoundedPosition } from '@/services/position';
import { hasErrorCode } from '@/services/request-error';
import { useErrorToast } from './use-error-toast';

/**
 * Sends the current position, in mode `approximate` only, and never prompts for permission.
 * Resolves to the position that was sent, or to null. It never rejects.
 */
export function useRefreshPosition(): () => Promise<Position | null> {
  const { t } = useTranslation();
  const { apiClient, queryClient, geolocation, outbox } = useDependencies();
  const showToast = useToast();
  const showError = useErrorToast();

  const getSavedLocation = () => queryClient.getQueryData<Me>(meQueryKey)?.location;

  async function isSharingPosition(): Promise<boolean> {
    await outbox.flushUrgentEntries();
    return getSavedLocation()?.mode === 'approximate';
  }

  async function sendPosition(): Promise<Position | null> {
    if (!(await isSharingPosition())) return null;
    if ((await geolocation.getPermission()) !== 'granted') return null;
    const position = await readRoundedPosition(geolocation);
    // A fix can take seconds, in which the mode may have changed.
    if (!position || !(await isSharingPosition())) return null;

    const { location } = await updatePosition(apiClient, position);
    if (location?.mode === 'off' && location.protectedCountryName) {
      const message = t('location.protected.title', { country: location.protectedCountryName });
      showToast({ message, illustration: 'shield' });
    }
    // The response is not cached: it could overwrite that of a later change of mode.
    const savedLocation = getSavedLocation();
    if (replaceEqualDeep(savedLocation, location) !== savedLocation) {
      await queryClient.invalidateQueries({ queryKey: meQueryKey, exact: true });
    }
    return position;
  }

  return () =>
    sendPosition().catch((error: unknown) => {
      if (hasErrorCode(error, 'rate_limited')) showError(error);
      return null;
    });
}
