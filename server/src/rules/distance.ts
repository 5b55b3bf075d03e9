export const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_E2 = Math.PI / 18_000;
/** The height of a cell, and its width on the equator. */
export const KM_PER_E2 = EARTH_RADIUS_KM * RADIANS_PER_E2;

/** A position in hundredths of a degree, which is a cell of about 1 km. */
export interface Cell {
  latitudeE2: number;
  longitudeE2: number;
}

export function roundToCell(latitude: number, longitude: number): Cell {
  return { latitudeE2: Math.round(latitude * 100), longitudeE2: Math.round(longitude * 100) };
}

/** The unrounded great-circle distance. It must never reach a response. */
export function calculateExactDistanceKm(from: Cell, to: Cell): number {
  const haversine =
    Math.sin(((to.latitudeE2 - from.latitudeE2) * RADIANS_PER_E2) / 2) ** 2 +
    Math.cos(from.latitudeE2 * RADIANS_PER_E2) *
      Math.cos(to.latitudeE2 * RADIANS_PER_E2) *
      Math.sin(((to.longitudeE2 - from.longitudeE2) * RADIANS_PER_E2) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, Math.abs(haversine))));
}

/** The distance as members see it: rounded up, and at least 1 km. */
export function calculateDistanceKm(from: Cell, to: Cell): number {
  return Math.max(1, Math.ceil(calculateExactDistanceKm(from, to)));
}
