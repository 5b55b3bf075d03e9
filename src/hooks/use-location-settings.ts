import { useDependencies } from '@/context/dependencies';
import type { City } from '@/services/generated/api';
import type { LocationChange } from '@/store/outbox/location.handlers';
import { useLocationChoice, type LocationMode } from './use-location-choice';
import { useMe } from './use-me';

/** Changes the location mode or the city through the outbox. */
export function useLocationSettings() {
  const { outbox, store } = useDependencies();
  const { location } = useMe();
  const { prepareUpdate, isLocating } = useLocationChoice();

  /** Replaces unsent changes: sending them first would briefly apply a mode that was replaced. */
  function queueChange(change: LocationChange) {
    let unsentChange: Partial<LocationChange> = {};
    for (const entry of store.getState().outbox.entries) {
      if (entry.kind !== 'location') continue;
      const { position, ...retainedFields } = entry.payload;
      unsentChange = retainedFields;
      outbox.discard(entry.clientId);
    }
    outbox.enqueue('location', { ...unsentChange, ...change });
  }

  return {
    isLocating,
    async changeMode(mode: LocationMode) {
      const update = await prepareUpdate(mode);
      if (update) queueChange(update);
    },
    /** A chosen city does not follow the position, so it ends mode `approximate`. */
    changeCity(city: City) {
      const mode = location?.mode === 'off' ? 'off' : 'city';
      queueChange({ mode, cityId: city.id, cityName: city.name });
    },
  };
}
