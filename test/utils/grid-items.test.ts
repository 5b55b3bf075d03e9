import { insertHouseAds, listUniqueTiles } from '@/utils/grid-items';
import { buildPage, buildTiles } from '../support/discover';

test('a member on two pages is listed once', () => {
  const [first, second, third] = buildTiles(3);
  expect(listUniqueTiles([buildPage([first, second]), buildPage([first, third])])).toEqual([
    first,
    second,
    third,
  ]);
});

test('one house ad follows every 30 tiles', () => {
  const adIndexes = insertHouseAds(buildTiles(70)).flatMap((item, index) =>
    'adIndex' in item ? [index] : [],
  );
  expect(adIndexes).toEqual([30, 61]);
});
