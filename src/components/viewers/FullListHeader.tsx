import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { RadioChips } from '@/components/ui/RadioChips';
import { HOUR_MS, SECOND_MS } from '@/constants/durations';
import { useNow } from '@/hooks/use-now';
import { limits } from '@/services/generated/constants';
import type { Overview, ViewerFilter } from '@/services/viewers.service';
import { formatDuration } from '@/utils/format-time';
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
    <View className="gap-3 py-1">
      <ViewerSummary overview={overview} />
      {overview.access === 'unlocked' && overview.openUntil && (
        <UnlockBanner openUntil={overview.openUntil} />
      )}
      <RadioChips
        options={FILTERS}
        getLabel={(option) => t(`viewers.filters.${option}`)}
        value={filter}
        onChange={onFilterChange}
      />
    </View>
  );
}
