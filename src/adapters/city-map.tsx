import type { ComponentType } from 'react';

/** Null when the build has no map key. */
export type CityMap = ComponentType<{ latitude: number; longitude: number }> | null;

export const deviceCityMap: CityMap = null;
