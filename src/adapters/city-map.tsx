import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';

const AREA_RADIUS_METERS = 8000;
const SPAN_DEGREES = 0.22;
/** A hex alpha channel of 20 %. */
const FILL_ALPHA = '33';

interface CityMapProps {
  center: { latitude: number; longitude: number };
  /** As `#RRGGBB`. */
  color: string;
  scheme: 'light' | 'dark';
}

/** A still map of a city's area that fills its parent. Null when the build has no map key. */
export type CityMap = ComponentType<CityMapProps> | null;

function GoogleCityMap({ center, color, scheme }: CityMapProps) {
  return (
    <MapView
      // Android reads the color scheme only when it creates the map.
      key={scheme}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      region={{ ...center, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      userInterfaceStyle={scheme}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      <Circle
        center={center}
        radius={AREA_RADIUS_METERS}
        strokeColor={color}
        strokeWidth={1.5}
        fillColor={`${color}${FILL_ALPHA}`}
      />
    </MapView>
  );
}

const hasMapKey = Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;

export const deviceCityMap: CityMap = hasMapKey ? GoogleCityMap : null;
