import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { PagedList } from '@/components/containers/PagedList';
import { RowsSkeleton } from '@/components/skeleton/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListEndNote } from '@/components/ui/ListEndNote';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/use-now';
import { useFullViewerList } from '@/hooks/use-viewers';
import type { Viewer } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';
import type { ViewerFilter } from '@/services/viewers.service';
import { insertSections, type ViewerSection } from '@/utils/viewer-sections';
import type { ViewerListProps } from './FreeViewerList';
import { FullListHeader } from './FullListHeader';
import { ViewerRow } from './ViewerRow';

const REVEALED_ITEM_COUNT = 12;
const REVEAL_STAGGER_MS = 60;

const emptyIllustrations = {
  all: 'eyes',
  online: 'hourglass',
  favorites: 'star',
  repeat: 'wavingHand',
} as const;

/** With `isRevealed`, the first rows appear one after another. */
export function FullViewerList({
  overview,
  newAfterMs,
  isRevealed,
  onRefresh,
}: ViewerListProps & { isRevealed: boolean }) {
  const { t } = useTranslation();
  const now = useNow();
  const [filter, setFilter] = useState<ViewerFilter>('all');
  const query = useFullViewerList(filter);

  const pages = query.data?.pages;
  const { items, memberIds } = useMemo(() => {
    const viewers = pages?.flatMap((page) => page.viewers) ?? [];
    return {
      items: insertSections(viewers, now),
      memberIds: viewers.map(({ member }) => member.id),
    };
  }, [pages, now]);

  function renderItem({ item, index }: { item: ViewerSection | Viewer; index: number }) {
    const isAnimated = isRevealed && index < REVEALED_ITEM_COUNT;
    return (
      <Animated.View
        entering={isAnimated ? FadeInDown.delay(index * REVEAL_STAGGER_MS) : undefined}
      >
        {typeof item === 'string' ? (
          <Text
            role="heading"
            variant="small"
            className="pb-1 pt-2.5 font-semibold text-muted-foreground"
          >
            {t(`viewers.sections.${item}`)}
          </Text>
        ) : (
          <ViewerRow
            viewer={item}
            memberIds={memberIds}
            newAfterMs={newAfterMs}
            now={now}
            hasHeading
          />
        )}
      </Animated.View>
    );
  }

  return (
    <PagedList
      query={query}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.member.id)}
      getItemType={(item) => typeof item}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <FullListHeader overview={overview} filter={filter} onFilterChange={setFilter} />
      }
      skeleton={<RowsSkeleton />}
      empty={
        <EmptyState
          illustration={emptyIllustrations[filter]}
          title={t(`viewers.noMatch.${filter}.title`)}
          message={t(`viewers.noMatch.${filter}.message`)}
        >
          {filter !== 'all' && (
            <Button
              variant="tinted"
              label={t('viewers.noMatch.showAll')}
              onPress={() => setFilter('all')}
            />
          )}
        </EmptyState>
      }
      end={<ListEndNote>{t('viewers.end', { days: limits.viewRetentionDays })}</ListEndNote>}
    />
  );
}
