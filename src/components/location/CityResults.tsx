import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryFallback } from '@/components/containers/QueryFallback';
import { RowsSkeleton } from '@/components/skeleton/RowsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { useCitySearch } from '@/hooks/use-cities';
import { useNow } from '@/hooks/use-now';
import type { City } from '@/services/generated/api';
import { CityRow } from './CityRow';

export function CityResults({ text, onSelect }: { text: string; onSelect(city: City): void }) {
  const { t } = useTranslation();
  const query = useCitySearch(text);
  const now = useNow();

  // Offline, the results of an earlier text would pass for those of this one.
  const cities = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  if (!cities) return <QueryFallback query={query} skeleton={<RowsSkeleton />} />;
  if (cities.length === 0) {
    return (
      <EmptyState
        illustration="magnifier"
        title={t('location.search.emptyTitle')}
        message={t('location.search.emptyMessage')}
        className="justify-start"
      />
    );
  }

  const rows = (
    <View>
      {cities.map((city) => (
        <CityRow key={city.id} city={city} now={now} onPress={() => onSelect(city)} />
      ))}
    </View>
  );
  if (text !== '') return rows;
  return (
    <Section title={t('location.search.popular')} className="gap-1">
      {rows}
    </Section>
  );
}
