import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDependencies } from '@/context/dependencies';
import type { Position } from '@/services/generated/api';
import { readRoundedPosition } from '@/services/position';

const permissionQueryKey = ['location-permission'];

/** `denied`: the prompt was refused. `blocked`: it cannot be shown. `unavailable`: there is no fix. */
export type PositionFailure = 'denied' | 'blocked' | 'unavailable';

/** Undefined until it is known. It is read again at each return from the phone's settings. */
export function useLocationPermission() {
  const { geolocation } = useDependencies();
  return useQuery({
    queryKey: permissionQueryKey,
    queryFn: () => geolocation.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

/** Shows the permission prompt if it is needed, then reads the rounded position. Works offline. */
export function usePositionRequest() {
  const { geolocation } = useDependencies();
  const queryClient = useQueryClient();
  const [isLocating, setIsLocating] = useState(false);

  async function readPosition(): Promise<{ position: Position } | { failure: PositionFailure }> {
    const permission = await geolocation.requestPermission();
    queryClient.setQueryData(permissionQueryKey, permission);
    if (permission !== 'granted')
      return { failure: permission === 'blocked' ? 'blocked' : 'denied' };
    const position = await readRoundedPosition(geolocation);
    return position ? { position } : { failure: 'unavailable' };
  }

  function requestPosition() {
    setIsLocating(true);
    return readPosition().finally(() => setIsLocating(false));
  }

  return { requestPosition, isLocating };
}
