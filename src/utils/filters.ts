import type { TFunction } from 'i18next';
import type { DiscoverFilters, MatchCount } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';
import type { SearchCriteria } from '@/store/discover.slice';
import { formatHeight } from './format-member';

export const defaultCriteria: SearchCriteria = { radiusKm: limits.defaultRadiusKm, filters: {} };

export const advancedFilterNames = [
  'tags',
  'height',
  'bodyTypes',
  'positions',
  'relationships',
  'languages',
  'isNew',
] as const;

type AdvancedFilterName = (typeof advancedFilterNames)[number];

interface ActiveFilter {
  name: string;
  label: string;
  isAdvanced: boolean;
  /** The criteria without this filter. */
  remainder: SearchCriteria;
}

/** Applies `changes` and drops the values that filter nothing, so equal searches share a cache key. */
export function changeFilters(criteria: SearchCriteria, changes: DiscoverFilters): SearchCriteria {
  const entries = Object.entries({ ...criteria.filters, ...changes }).filter(([, value]) =>
    Array.isArray(value) ? value.length > 0 : Boolean(value),
  );
  return { ...criteria, filters: Object.fromEntries(entries) };
}

export function pickFreeFilters({
  minAge,
  maxAge,
  lookingFor,
  isOnline,
  hasPhoto,
}: DiscoverFilters): DiscoverFilters {
  return { minAge, maxAge, lookingFor, isOnline, hasPhoto };
}

export function formatAgeRange(
  t: TFunction,
  { minAge, maxAge }: DiscoverFilters,
): string | undefined {
  if (maxAge)
    return t('discover.filters.range', { minimum: minAge ?? limits.minimumAge, maximum: maxAge });
  return minAge ? t('discover.filters.openRange', { minimum: minAge }) : undefined;
}

/** "Geek", or "Geek +2" for three values. */
function formatChoices<Value>(
  t: TFunction,
  values: Value[] | undefined,
  getLabel: (value: Value) => string,
): string | undefined {
  const [firstLabel, ...otherLabels] = values?.map(getLabel) ?? [];
  if (!firstLabel || otherLabels.length === 0) return firstLabel;
  return t('discover.filters.choices', { firstLabel, count: otherLabels.length });
}

/** The value of each advanced filter in a member's words; undefined when it is not set. */
export function formatAdvancedFilters(
  t: TFunction,
  filters: DiscoverFilters,
): Record<AdvancedFilterName, string | undefined> {
  const { minHeightCm, maxHeightCm } = filters;
  const heightRange = t('discover.filters.range', {
    minimum: formatHeight(t, minHeightCm ?? limits.heightMinCm),
    maximum: formatHeight(t, maxHeightCm ?? limits.heightMaxCm),
  });
  return {
    tags: formatChoices(t, filters.tags, (value) => t(`catalog.tags.${value}`)),
    height: minHeightCm || maxHeightCm ? heightRange : undefined,
    bodyTypes: formatChoices(t, filters.bodyTypes, (value) => t(`catalog.bodyTypes.${value}`)),
    positions: formatChoices(t, filters.positions, (value) => t(`catalog.positions.${value}`)),
    relationships: formatChoices(t, filters.relationships, (value) =>
      t(`catalog.relationships.${value}`),
    ),
    languages: formatChoices(t, filters.languages, (value) => t(`catalog.languages.${value}`)),
    isNew: filters.isNew ? t('discover.filters.isNew') : undefined,
  };
}

export function listActiveFilters(t: TFunction, criteria: SearchCriteria): ActiveFilter[] {
  const { filters, radiusKm } = criteria;
  const advancedLabels = formatAdvancedFilters(t, filters);
  const omitFilters = (...keys: (keyof DiscoverFilters)[]) =>
    changeFilters(criteria, Object.fromEntries(keys.map((key) => [key, undefined])));

  const freeFilters = [
    { name: 'age', label: formatAgeRange(t, filters), remainder: omitFilters('minAge', 'maxAge') },
    {
      name: 'distance',
      label:
        radiusKm === defaultCriteria.radiusKm
          ? undefined
          : t('discover.filters.within', { radiusKm }),
      remainder: { filters, radiusKm: defaultCriteria.radiusKm },
    },
    {
      name: 'isOnline',
      label: filters.isOnline ? t('discover.filters.isOnline') : undefined,
      remainder: omitFilters('isOnline'),
    },
    {
      name: 'hasPhoto',
      label: filters.hasPhoto ? t('discover.filters.hasPhoto') : undefined,
      remainder: omitFilters('hasPhoto'),
    },
    ...(filters.lookingFor ?? []).map((value) => ({
      name: value,
      label: t(`catalog.lookingFor.${value}`),
      remainder: changeFilters(criteria, {
        lookingFor: filters.lookingFor?.filter((other) => other !== value),
      }),
    })),
  ].map((filter) => ({ ...filter, isAdvanced: false }));

  const advancedFilters = advancedFilterNames.map((name) => ({
    name,
    label: advancedLabels[name],
    isAdvanced: true,
    remainder: name === 'height' ? omitFilters('minHeightCm', 'maxHeightCm') : omitFilters(name),
  }));

  return [...freeFilters, ...advancedFilters].flatMap(({ label, ...filter }) =>
    label ? [{ ...filter, label }] : [],
  );
}

/** "1 man", "14 men" or "500+ men". */
export function formatMatchCount(t: TFunction, { count, isCapped }: MatchCount): string {
  return t(isCapped ? 'discover.cappedMenCount' : 'discover.menCount', { count });
}
