import type { locationSettings } from '../../database/schema/locations.js';
import { ApiError, createParameterError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { roundToCell, type Cell } from '../../rules/distance.js';
import { addDuration, getSecondsUntil, HOUR_MS } from '../../utils/time.js';
import {
  findCityForCell,
  findNearestCity,
  getCity,
  requireCity,
  type City,
} from '../cities/cities.service.js';
import type { LocationUpdate } from './location.schemas.js';

export type StoredLocation = typeof locationSettings.$inferSelect;
type ChangeWindow = Pick<StoredLocation, 'changeCount' | 'changeWindowEndsAt'>;

interface ResolvedPosition {
  cell: Cell;
  city: City;
  /** Set when the position is in a criminalizing country. */
  protectedCountryCode: string | null;
}

function findProtectedCountryCode(...cities: City[]): string | null {
  return cities.find((city) => city.isCriminalizing)?.countryCode ?? null;
}

function resolveCellPosition(
  { position }: LocationUpdate,
  current?: StoredLocation,
): ResolvedPosition {
  const storedCell = current?.mode === 'approximate' ? current : undefined;
  const cell = position ? roundToCell(position.latitude, position.longitude) : storedCell;
  if (!cell) throw new ApiError('position_required', 'mode approximate requires position');
  const city = findCityForCell(cell);
  return {
    cell,
    city,
    protectedCountryCode: findProtectedCountryCode(findNearestCity(cell), city),
  };
}

function resolveCity({ cityId }: LocationUpdate, current?: StoredLocation): City {
  if (cityId !== undefined) return requireCity(cityId);
  if (!current) throw createParameterError('cityId', 'required for the first location');
  // A newer city list can lack the stored city, and that must not stop him from hiding.
  return getCity(current.cityId) ?? findCityForCell(current);
}

function resolveCityPosition(update: LocationUpdate, current?: StoredLocation): ResolvedPosition {
  const city = resolveCity(update, current);
  // Near a border, his last cell can be in a criminalizing country although his city is not.
  const retainedCountryCode = city.id === current?.cityId ? current.protectedCountryCode : null;
  const protectedCountryCode = retainedCountryCode ?? findProtectedCountryCode(city);
  return { cell: city.center, city, protectedCountryCode };
}

/**
 * Leaving `off` takes an explicit acknowledgement. Without one, the retry of a request whose
 * response was lost would look like his informed choice, and would list him.
 */
function isCountryAccepted(
  countryCode: string,
  update: LocationUpdate,
  current?: StoredLocation,
): boolean {
  const wasAccepted = current?.protectedCountryCode === countryCode && current.mode !== 'off';
  return wasAccepted || update.acknowledgedCountryCode === countryCode;
}

function hasMoved(
  resolved: ResolvedPosition,
  update: LocationUpdate,
  current: StoredLocation,
): boolean {
  if (update.mode !== 'approximate') return resolved.city.id !== current.cityId;
  const { latitudeE2, longitudeE2 } = resolved.cell;
  return latitudeE2 !== current.latitudeE2 || longitudeE2 !== current.longitudeE2;
}

/** The limit slows down anyone who would locate a member by measuring from many positions. */
function countChange({ changeCount, changeWindowEndsAt }: ChangeWindow, now: Date): ChangeWindow {
  if (!changeWindowEndsAt || changeWindowEndsAt <= now) {
    return { changeCount: 1, changeWindowEndsAt: addDuration(now, HOUR_MS) };
  }
  const limit = limits.locationChangesPerHour;
  if (changeCount >= limit) {
    throw new ApiError('rate_limited', `changes of cell or city are limited to ${limit} per hour`, {
      limit,
      retryAfterSeconds: getSecondsUntil(changeWindowEndsAt, now),
    });
  }
  return { changeCount: changeCount + 1, changeWindowEndsAt };
}

/** Computes the row that `update` leads to. Only mode `approximate` keeps a cell. */
export function resolveLocation(
  update: LocationUpdate,
  current: StoredLocation | undefined,
  now: Date,
): Omit<typeof locationSettings.$inferInsert, 'userId'> {
  const resolvePosition = update.mode === 'approximate' ? resolveCellPosition : resolveCityPosition;
  const resolved = resolvePosition(update, current);
  const { city, protectedCountryCode } = resolved;
  const isForcedOff =
    protectedCountryCode !== null && !isCountryAccepted(protectedCountryCode, update, current);
  const mode = isForcedOff ? 'off' : update.mode;
  const { latitudeE2, longitudeE2 } = mode === 'approximate' ? resolved.cell : city.center;

  // The limit must never keep a member listed after he has arrived in a criminalizing country.
  const isBeingUnlisted = isForcedOff && current?.mode !== 'off';
  const isCounted = current && !isBeingUnlisted && hasMoved(resolved, update, current);
  return {
    mode,
    latitudeE2,
    longitudeE2,
    cityId: city.id,
    cityName: city.name,
    protectedCountryCode,
    updatedAt: now,
    ...(isCounted ? countChange(current, now) : {}),
  };
}
