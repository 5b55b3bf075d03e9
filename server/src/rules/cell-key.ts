import { calculateExactDistanceKm, KM_PER_E2, type Cell } from './distance.js';

/*
 * A cell's key is its index on a Z-order curve: the bits of its column and row, interleaved. Every
 * square of the quadtree over the cells is one run of keys, so a few dozen key ranges cover an area
 * of any size, also across the antimeridian or a pole.
 */

const BIT_COUNT = 16;
const SOUTHWEST_CORNER: Cell = { latitudeE2: -9000, longitudeE2: -18_000 };
/** More squares fit a ring more closely, and give MySQL more ranges to plan. */
const MAX_SQUARE_COUNT = 200;
/** Exceeds any difference between the rounding of JavaScript and of MySQL. */
const TOLERANCE_KM = 1e-6;

/** The distances from `origin` that are above `innerKm` and at most `outerKm`. */
export interface Ring {
  origin: Cell;
  innerKm: number;
  outerKm: number;
}

export interface KeyRange {
  firstKey: number;
  lastKey: number;
}

/** A quadtree square, given by its southwest cell. */
interface Square extends Cell {
  firstKey: number;
}

export function getCellKey(cell: Cell): number {
  const column = cell.longitudeE2 - SOUTHWEST_CORNER.longitudeE2;
  const row = cell.latitudeE2 - SOUTHWEST_CORNER.latitudeE2;
  let key = 0;
  for (let bit = BIT_COUNT - 1; bit >= 0; bit -= 1) {
    key = key * 4 + ((row >> bit) & 1) * 2 + ((column >> bit) & 1);
  }
  return key;
}

function mayTouchRing(square: Square, sideE2: number, ring: Ring): boolean {
  const halfSideE2 = (sideE2 - 1) / 2;
  const centerKm = calculateExactDistanceKm(ring.origin, {
    latitudeE2: square.latitudeE2 + halfSideE2,
    longitudeE2: square.longitudeE2 + halfSideE2,
  });
  const halfDiagonalKm = halfSideE2 * Math.SQRT2 * KM_PER_E2 + TOLERANCE_KM;
  return centerKm - halfDiagonalKm <= ring.outerKm && centerKm + halfDiagonalKm > ring.innerKm;
}

/** The quarters of `squares` that may touch the ring, in key order. */
function splitSquares(squares: Square[], quarterSideE2: number, ring: Ring): Square[] {
  const quarters: Square[] = [];
  for (const square of squares) {
    for (let index = 0; index < 4; index += 1) {
      const quarter = {
        latitudeE2: square.latitudeE2 + Math.floor(index / 2) * quarterSideE2,
        longitudeE2: square.longitudeE2 + (index % 2) * quarterSideE2,
        firstKey: square.firstKey + index * quarterSideE2 ** 2,
      };
      const isOnGlobe = quarter.latitudeE2 <= 9000 && quarter.longitudeE2 <= 18_000;
      if (isOnGlobe && mayTouchRing(quarter, quarterSideE2, ring)) quarters.push(quarter);
    }
  }
  return quarters;
}

/** Ascending key ranges that hold every cell of the ring, and some cells beside it. */
export function coverRing(ring: Ring): KeyRange[] {
  let squares: Square[] = [{ ...SOUTHWEST_CORNER, firstKey: 0 }];
  let sideE2 = 2 ** BIT_COUNT;
  while (sideE2 > 1) {
    const quarters = splitSquares(squares, sideE2 / 2, ring);
    if (quarters.length > MAX_SQUARE_COUNT) break;
    squares = quarters;
    sideE2 /= 2;
  }

  const ranges: KeyRange[] = [];
  for (const { firstKey } of squares) {
    const lastKey = firstKey + sideE2 ** 2 - 1;
    const previous = ranges.at(-1);
    if (previous?.lastKey === firstKey - 1) previous.lastKey = lastKey;
    else ranges.push({ firstKey, lastKey });
  }
  return ranges;
}
