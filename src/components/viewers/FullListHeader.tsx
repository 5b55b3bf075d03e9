import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Banner } from '@/components/ui/Notice';
import { useNow } from '@/hooks/use-now';
import { limits } from '@/services/generated/constants';
import type { Overview, ViewerFilter } from '@/services/viewers.service';
import { formatDuration, HOUR_MS, SECOND_MS } from '@/utils/format-time';
import { ViewerSummary } from './ViewerSummary';

const FILTERS: ViewerFilter[] = ['all', 'online', 'favorites', 'repeat'];

function UnlockBanner({ openUntil }: { openUntil: string }) {
  const { t } = useTranslation();
  const remainingMs = Date.parse(openUntil) - useNow(SECOND_MS);
  const seconds = Math.min(remainingMs, limits.viewerUnlockHours * HOUR_MS) / SECOND_MS;
  return (
    <Banner
      icon={LockOpen}
      message={t('viewers.openFor', { duration: formatDuration(t, seconds) })}
    />
  );
}

interface FullListHeaderProps {
  overview: Overview;
  filter: ViewerFilter;
  onFilterChange(filter: ViewerFilter): void;
}

export function FullListHeader({ overview, filter, onFilterChange }: FullListHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 pt-1">
      <ViewerSummary overview={overview} />
      {overview.access === 'unlocked' && overview.openUntil && (
        <UnlockBanner openUntil={overview.openUntil} />
      )}
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        className="-mx-4 -mt-1"
        contentContainerClassName="gap-2 px-4 py-1"
      >
        {FILTERS.map((option) => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === filter}
            variant={option === filter ? 'selected' : 'plain'}
            label={t(`viewers.filters.${option}`)}
            onPress={() => onFilterChange(option)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
