/** Common short names that GeoNames lacks or that would rank too low as alternates, by city id. */
export const NICKNAMES: Record<number, string[]> = {
  1645528: ['Bali'],
  1735161: ['KL'],
  2641673: ['Newcastle'],
  2925533: ['Frankfurt', 'FFM'],
  3435910: ['BA', 'BsAs', 'CABA'],
  3448439: ['SP'],
  3451190: ['Rio', 'RJ'],
  3991328: ['PV'],
  4140963: ['DC', 'Washington DC'],
  4393217: ['KC', 'KCMO'],
  4948087: ['Ptown'],
  5128581: ['New York', 'NYC'],
  5368361: ['LA'],
  5391959: ['SF'],
  5408076: ['WeHo'],
};
