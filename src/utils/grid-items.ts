import type { DiscoverPage, Tile } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';

export type GridItem = Tile | { id: string; adIndex: number };

/** A member who moved or became active between two pages can be on both; the first one stays. */
export function listUniqueTiles(pages: DiscoverPage[]): Tile[] {
  const tilesById = new Map<string, Tile>();
  for (const tile of pages.flatMap((page) => page.members)) {
    if (!tilesById.has(tile.id)) tilesById.set(tile.id, tile);
  }
  return [...tilesById.values()];
}

export function insertHouseAds(tiles: Tile[]): GridItem[] {
  return tiles.flatMap((tile, index): GridItem[] => {
    const adCount = (index + 1) / limits.tilesPerHouseAd;
    return Number.isInteger(adCount)
      ? [tile, { id: `ad-${adCount}`, adIndex: adCount - 1 }]
      : [tile];
  });
}
