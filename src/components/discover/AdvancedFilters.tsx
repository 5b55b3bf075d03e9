import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Touchable } from '@/components/ui/Touchable';
import { useMe } from '@/hooks/use-me';
import type { DiscoverFilters } from '@/services/generated/api';
import { catalog, limits } from '@/services/generated/constants';
import { formatAdvancedFilters } from '@/utils/filters';
import { AdvancedFiltersTitle } from './AdvancedFiltersTitle';
import { RangeFilter } from './RangeFilter';

const SUGGESTED_TAG_COUNT = 7;

interface AdvancedFiltersProps {
  filters: DiscoverFilters;
  onChange(changes: DiscoverFilters): void;
}

function TagFilter({ filters: { tags = [], tagMatch = 'any' }, onChange }: AdvancedFiltersProps) {
  const { t } = useTranslation();
  const ownTags = useMe().profile.tags;
  const [isExpanded, setIsExpanded] = useState(false);
  // The member's own tags come first, as the likeliest filters.
  const suggestedTags = [...new Set([...ownTags, ...catalog.tags])].slice(0, SUGGESTED_TAG_COUNT);
  const matchToggle = (
    <SegmentedControl
      className="min-w-32"
      value={tagMatch}
      onChange={(value) => onChange({ tagMatch: value })}
      segments={(['any', 'all'] as const).map((value) => ({
        value,
        label: t(`discover.filters.${value}`),
      }))}
    />
  );
  return (
    <Section title={t('discover.filters.tags')} trailing={matchToggle}>
      <ChipGroup
        options={[...new Set([...suggestedTags, ...(isExpanded ? catalog.tags : tags)])]}
        getLabel={(value) => t(`catalog.tags.${value}`)}
        selected={tags}
        onChange={(newTags) => onChange({ tags: newTags })}
      >
        <Chip
          variant="tinted"
          label={t(isExpanded ? 'discover.filters.seeFewer' : 'discover.filters.seeAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ChipGroup>
    </Section>
  );
}

function CollapsibleFilter({
  title,
  summary,
  children,
}: PropsWithChildren<{ title: string; summary: string | undefined }>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 justify-center"
      >
        <Section
          title={title}
          detail={summary ?? t('discover.filters.any')}
          trailing={
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="muted-foreground" />
          }
        />
      </Touchable>
      {isExpanded && <View className="pb-2">{children}</View>}
    </View>
  );
}

export function AdvancedFilters({ filters, onChange }: AdvancedFiltersProps) {
  const { t } = useTranslation();
  const summaries = formatAdvancedFilters(t, filters);
  return (
    <View className="gap-3 pt-2">
      <AdvancedFiltersTitle />
      <TagFilter filters={filters} onChange={onChange} />
      <RangeFilter
        title={t('discover.filters.height')}
        summary={summaries.height}
        minimum={limits.heightMinCm}
        maximum={limits.heightMaxCm}
        range={[filters.minHeightCm, filters.maxHeightCm]}
        onChange={([minHeightCm, maxHeightCm]) => onChange({ minHeightCm, maxHeightCm })}
      />
      <Section title={t('discover.filters.bodyTypes')}>
        <ChipGroup
          options={catalog.bodyTypes}
          getLabel={(value) => t(`catalog.bodyTypes.${value}`)}
          selected={filters.bodyTypes ?? []}
          onChange={(bodyTypes) => onChange({ bodyTypes })}
        />
      </Section>
      <View>
        <CollapsibleFilter title={t('discover.filters.positions')} summary={summaries.positions}>
          <ChipGroup
            options={catalog.positions}
            getLabel={(value) => t(`catalog.positions.${value}`)}
            selected={filters.positions ?? []}
            onChange={(positions) => onChange({ positions })}
          />
        </CollapsibleFilter>
        <CollapsibleFilter
          title={t('discover.filters.relationships')}
          summary={summaries.relationships}
        >
          <ChipGroup
            options={catalog.relationships}
            getLabel={(value) => t(`catalog.relationships.${value}`)}
            selected={filters.relationships ?? []}
            onChange={(relationships) => onChange({ relationships })}
          />
        </CollapsibleFilter>
        <CollapsibleFilter title={t('discover.filters.languages')} summary={summaries.languages}>
          <ChipGroup
            options={catalog.languages}
            getLabel={(value) => t(`catalog.languages.${value}`)}
            selected={filters.languages ?? []}
            onChange={(languages) => onChange({ languages })}
          />
        </CollapsibleFilter>
        {(['isNew', 'includeUnspecified'] as const).map((name) => (
          <SwitchRow
            key={name}
            label={t(`discover.filters.${name}`)}
            labelClassName="font-semibold"
            value={filters[name] ?? false}
            onChange={(value) => onChange({ [name]: value })}
          />
        ))}
      </View>
    </View>
  );
}
