import { listTermOffers } from '@/utils/term-offers';

function buildProducts(prices, currencyCode = 'USD') {
  return Object.entries(prices).map(([id, price]) => ({
    id,
    price,
    currencyCode,
    formattedPrice: String(price),
  }));
}

test('terms are listed longest first, with their saving against the monthly term', () => {
  const offers = listTermOffers(buildProducts({ m1: 10, points500: 5, m12: 60, m3: 24 }));
  expect(offers.map(({ term, savingPercent }) => [term, savingPercent])).toEqual([
    ['m12', 50],
    ['m3', 20],
    ['m1', 0],
  ]);
});

test("the monthly price is in the store's currency", () => {
  const [offer] = listTermOffers(buildProducts({ m12: 9000 }, 'JPY'));
  expect(offer.formattedMonthlyPrice).toBe('¥750');
});

test('no saving is claimed without a monthly term', () => {
  expect(listTermOffers(buildProducts({ m12: 60 }))[0].savingPercent).toBe(0);
});
