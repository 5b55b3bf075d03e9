import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNow } from '@/hooks/use-now';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import type { Overview } from '@/services/viewers.service';
import { LockedViewers } from './LockedViewers';
import { ViewerRow } from './ViewerRow';
import { ViewerSummary } from './ViewerSummary';
import { VisibilityTips } from './VisibilityTips';

export interface ViewerListProps {
  overview: Overview;
  newAfterMs: number;
  onRefresh(): Promise<unknown>;
}

/** The rows that need no unlock, followed by the lock if it hides anyone. Also the empty state. */
export function FreeViewerList({ overview, newAfterMs, onRefresh }: ViewerListProps) {
  const { t } = useTranslation();
  const now = useNow();
  const refreshControl = useRefreshControl(onRefresh);
  const { freeViewers, lockedCount } = overview;
  const memberIds = freeViewers.map(({ member }) => member.id);

  if (freeViewers.length === 0 && lockedCount === 0) {
    return (
      <ScrollBody refreshControl={refreshControl} className="gap-0">
        <EmptyState
          illustration="eyes"
          title={t('viewers.empty.title')}
          message={t('viewers.empty.message')}
          className="min-h-0 pb-0 pt-4"
        />
        <VisibilityTips />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody refreshControl={refreshControl} className="gap-2.5">
      <ViewerSummary overview={overview} />
      <View>
        {freeViewers.map((viewer) => (
          <ViewerRow
            key={viewer.member.id}
            viewer={viewer}
            memberIds={memberIds}
            newAfterMs={newAfterMs}
            now={now}
          />
        ))}
      </View>
      {lockedCount > 0 ? <LockedViewers lockedCount={lockedCount} /> : <VisibilityTips />}
    </ScrollBody>
  );
}
