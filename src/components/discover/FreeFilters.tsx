import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Section } from '@/components/ui/Section';
import { Slider } from '@/components/ui/Slider';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { catalog, limits } from '@/services/generated/constants';
import type { DiscoverMode, SearchCriteria } from '@/store/discover.slice';
import { changeFilters, formatAgeRange } from '@/utils/filters';
import { RangeFilter } from './RangeFilter';

/** The slider's last step means this age and older, which keeps the common ages easy to hit. */
const SLIDER_MAX_AGE = 80;

interface FreeFiltersProps {
  mode: DiscoverMode;
  criteria: SearchCriteria;
  onChange(criteria: SearchCriteria): void;
}

export function FreeFilters({ mode, criteria, onChange }: FreeFiltersProps) {
  const { t } = useTranslation();
  const { filters, radiusKm } = criteria;
  const radiusSteps: number[] = limits.radiusStepsKm.filter(
    (stepKm) => mode === 'nearby' || stepKm <= limits.exploreMaxRadiusKm,
  );
  const distanceTitle = t(
    mode === 'nearby' ? 'discover.filters.distance' : 'discover.filters.distanceFromCenter',
  );

  return (
    <View className="gap-2">
      <RangeFilter
        title={t('discover.filters.age')}
        summary={formatAgeRange(t, filters)}
        minimum={limits.minimumAge}
        maximum={SLIDER_MAX_AGE}
        range={[filters.minAge, filters.maxAge]}
        onChange={([minAge, maxAge]) => onChange(changeFilters(criteria, { minAge, maxAge }))}
      />
      <Section
        title={distanceTitle}
        detail={t('discover.filters.within', { radiusKm })}
        className="gap-0"
      >
        <Slider
          label={distanceTitle}
          valueText={t('discover.filters.within', { radiusKm })}
          minimum={0}
          maximum={radiusSteps.length - 1}
          value={radiusSteps.indexOf(radiusKm)}
          onChange={(index) => onChange({ filters, radiusKm: radiusSteps[index] ?? radiusKm })}
        />
      </Section>
      <Section title={t('discover.filters.lookingFor')}>
        <ChipGroup
          options={catalog.lookingFor}
          getLabel={(value) => t(`catalog.lookingFor.${value}`)}
          selected={filters.lookingFor ?? []}
          onChange={(lookingFor) => onChange(changeFilters(criteria, { lookingFor }))}
        />
      </Section>
      <View>
        {(['isOnline', 'hasPhoto'] as const).map((name) => (
          <SwitchRow
            key={name}
            label={t(`discover.filters.${name}`)}
            labelClassName="font-semibold"
            value={filters[name] ?? false}
            onChange={(value) => onChange(changeFilters(criteria, { [name]: value }))}
          />
        ))}
      </View>
    </View>
  );
}
