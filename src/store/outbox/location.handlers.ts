import type { LocationUpdate } from '@/services/generated/api';
import { invalidateNearbyQueries, updateLocation } from '@/services/location.service';
import { cacheMe } from '@/services/me.service';
import type { OutboxHandler } from './outbox-handler';

/** `cityName` accompanies `cityId`, to show the new city before the server has confirmed it. */
export type LocationChange = LocationUpdate & { cityName?: string };

const location: OutboxHandler<LocationChange> = {
  isUrgent: true,
  applyToMe: (me, { mode, cityId, cityName }) => ({
    ...me,
    location: me.location && {
      ...me.location,
      mode,
      cityId: cityId ?? me.location.cityId,
      cityName: cityName ?? me.location.cityName,
    },
  }),
  async send({ apiClient, queryClient }, { cityName, ...update }) {
    cacheMe(queryClient, await updateLocation(apiClient, update));
    invalidateNearbyQueries(queryClient);
  },
};

export const locationHandlers = { location };
