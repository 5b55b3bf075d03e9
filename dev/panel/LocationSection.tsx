import { Platform } from 'react-native';
import { updateLocation } from '@/services/location.service';
import { roundPosition } from '@/services/position';
import { DEFAULT_COORDINATES } from '../browser/geolocation';
import { setDevSetting } from '../dev-settings';
import { PanelButton, PanelGroup } from './controls';
import type { SectionProps } from './section-props';

const coordinatesByLabel = {
  Lisbon: DEFAULT_COORDINATES,
  Porto: { latitude: 41.149, longitude: -8.611 },
  Berlin: { latitude: 52.499, longitude: 13.354 },
  'New York': { latitude: 40.745, longitude: -73.998 },
  'São Paulo': { latitude: -23.553, longitude: -46.655 },
  'Countryside (no one nearby)': { latitude: 39.823, longitude: -7.492 },
  'Dubai (turns location off)': { latitude: 25.112, longitude: 55.208 },
};

const permissionsByLabel = { Granted: 'granted', 'Not asked': 'askable', Denied: 'blocked' };

export function LocationSection({ dependencies, runCommand }: SectionProps) {
  const { apiClient, tokenStore } = dependencies;

  // On a phone the real position replaces this one at the next return to the foreground.
  async function moveTo(coordinates: typeof DEFAULT_COORDINATES) {
    await setDevSetting('coordinates', coordinates);
    if (!tokenStore.get()) return;
    await updateLocation(apiClient, { mode: 'approximate', position: roundPosition(coordinates) });
  }

  return (
    <>
      <PanelGroup title="Set my location">
        {Object.entries(coordinatesByLabel).map(([label, coordinates]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => runCommand(() => moveTo(coordinates))}
          />
        ))}
      </PanelGroup>
      {Platform.OS === 'web' && (
        <PanelGroup title="Location permission">
          {Object.entries(permissionsByLabel).map(([label, permission]) => (
            <PanelButton
              key={label}
              label={label}
              onPress={() => runCommand(() => setDevSetting('locationPermission', permission))}
            />
          ))}
        </PanelGroup>
      )}
    </>
  );
}
