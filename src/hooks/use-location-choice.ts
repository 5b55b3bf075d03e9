import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/context/confirm';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import type { LocationUpdate, OwnLocation } from '@/services/generated/api';
import { usePositionRequest, type PositionFailure } from './use-location-permission';
import { useMe } from './use-me';

export type LocationMode = OwnLocation['mode'];

/** From the most revealing to the least. */
export const locationModes: LocationMode[] = ['approximate', 'city', 'off'];

/**
 * `prepareUpdate(mode)` asks for what the mode needs: the acknowledgement of a criminalizing
 * country, the permission, and a position. It resolves to null if the member declines, if there is no
 * position, or if another mode was chosen in the meantime.
 */
export function useLocationChoice() {
  const { t } = useTranslation();
  const { geolocation } = useDependencies();
  const { location } = useMe();
  const confirm = useConfirm();
  const showToast = useToast();
  const { requestPosition, isLocating } = usePositionRequest();
  const latestMode = useRef<LocationMode>(undefined);

  async function explainFailure(failure: PositionFailure) {
    if (failure !== 'blocked') {
      showToast({ message: t(`location.failures.${failure}`), tone: 'error' });
      return;
    }
    const isConfirmed = await confirm({
      illustration: 'pin',
      title: t('location.permission.blockedTitle'),
      message: t('location.failures.blocked'),
      confirmLabel: t('location.permission.openSettings'),
      cancelLabel: t('location.permission.notNow'),
    });
    if (isConfirmed) await geolocation.openSettings();
  }

  function confirmRisk(country: string) {
    return confirm({
      illustration: 'warning',
      title: t('location.protected.confirmTitle', { country }),
      message: t('location.protected.confirmMessage'),
      confirmLabel: t('location.protected.confirm'),
      cancelLabel: t('location.protected.keepOff'),
      isDestructive: true,
    });
  }

  async function prepareUpdate(mode: LocationMode): Promise<LocationUpdate | null> {
    latestMode.current = mode;
    const update: LocationUpdate = { mode };
    if (mode !== 'off' && location?.mode === 'off' && location.protectedCountryCode) {
      const country = location.protectedCountryName ?? location.protectedCountryCode;
      if (!(await confirmRisk(country))) return null;
      update.acknowledgedCountryCode = location.protectedCountryCode;
    }
    if (mode !== 'approximate') return update;

    const result = await requestPosition();
    if (latestMode.current !== mode) return null;
    if ('position' in result) return { ...update, position: result.position };
    await explainFailure(result.failure);
    return null;
  }

  return { prepareUpdate, isLocating };
}
