import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import type { Cell } from '../../rules/distance.js';
import { getElement } from '../../utils/arrays.js';
import { createLazyGetter } from '../../utils/lazy.js';
import { getCityTable } from './city-table.js';

/** The name of a smaller place would locate a member too closely. */
const MIN_ASSIGNED_POPULATION = 5000;

function calculateCityRadiusKm(population: number): number {
  return Math.max(3, Math.sqrt(population) / 120);
}

const getSpatialIndex = createLazyGetter(() => {
  const { latitudesE2, longitudesE2, populations } = getCityTable();
  const tree = new KDBush(populations.length, undefined, Float32Array);
  latitudesE2.forEach((latitudeE2, cityIndex) => {
    tree.add(getElement(longitudesE2, cityIndex) / 100, latitudeE2 / 100);
  });
  const maxPopulation = populations.reduce((maximum, population) => Math.max(maximum, population));
  return { tree: tree.finish(), maxCityRadiusKm: calculateCityRadiusKm(maxPopulation) };
});

function getPopulation(cityIndex: number): number {
  return getElement(getCityTable().populations, cityIndex);
}

function isAssignable(cityIndex: number): boolean {
  return getPopulation(cityIndex) >= MIN_ASSIGNED_POPULATION;
}

function containsCell(cityIndex: number, cell: Cell): boolean {
  const { latitudesE2, longitudesE2 } = getCityTable();
  const distanceKm = distance(
    cell.longitudeE2 / 100,
    cell.latitudeE2 / 100,
    getElement(longitudesE2, cityIndex) / 100,
    getElement(latitudesE2, cityIndex) / 100,
  );
  return distanceKm <= calculateCityRadiusKm(getPopulation(cityIndex));
}

export function findNearestCityIndex(
  cell: Cell,
  predicate?: (cityIndex: number) => boolean,
): number {
  const { tree } = getSpatialIndex();
  const nearest = around(
    tree,
    cell.longitudeE2 / 100,
    cell.latitudeE2 / 100,
    1,
    undefined,
    predicate,
  );
  return getElement(nearest, 0);
}

/**
 * The most populous city whose radius contains the cell, else the nearest. The nearest place is
 * often a district, and its name would reveal a neighborhood.
 */
export function findAssignedCityIndex(cell: Cell): number {
  const { tree, maxCityRadiusKm } = getSpatialIndex();
  const [longitude, latitude] = [cell.longitudeE2 / 100, cell.latitudeE2 / 100];
  // `around` stops at the first accepted point beyond the radius, so its predicate must accept
  // distant points. With `containsCell` in it, it would visit the whole tree.
  const [mostPopulous] = around(tree, longitude, latitude, Infinity, maxCityRadiusKm, isAssignable)
    .filter((cityIndex) => containsCell(cityIndex, cell))
    .sort((left, right) => getPopulation(right) - getPopulation(left));
  return mostPopulous ?? findNearestCityIndex(cell, isAssignable);
}
