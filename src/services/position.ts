import type { Geolocation } from '@/adapters/geolocation';
import type { Position } from './generated/api';

const POSITION_TIMEOUT_MS = 10_000;

/** Two decimals are a cell of about 1 km. */
export function roundPosition({ latitude, longitude }: Position): Position {
  return {
    latitude: Math.round(latitude * 100) / 100,
    longitude: Math.round(longitude * 100) / 100,
  };
}

/** The app's only read of the position, so exact coordinates go no further. Null without a fix. */
export function readRoundedPosition(geolocation: Geolocation): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    geolocation
      .getCoordinates()
      .then(roundPosition, () => null)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}
