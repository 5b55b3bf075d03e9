import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/containers/PagedList';
import { HouseAd } from '@/components/premium/HouseAd';
import { GridSkeleton } from '@/components/skeleton/GridSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useCollapsingHeader } from '@/hooks/use-collapsing-header';
import { useMemberSearch } from '@/hooks/use-discover';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMe } from '@/hooks/use-me';
import type { DiscoverMode } from '@/store/discover.slice';
import { formatRecentTime } from '@/utils/format-time';
import { insertHouseAds, listUniqueTiles, type GridItem } from '@/utils/grid-items';
import { FilterChips } from './FilterChips';
import { CELL_PADDING, COLUMN_COUNT, GRID_PADDING, HEADER_HEIGHT } from './grid-layout';
import { GridCell } from './GridCell';
import { SearchEnd } from './SearchEnd';

/** The next page loads this many screen heights before the end. */
const PREFETCH_SCREEN_COUNT = 2;

interface MemberGridProps {
  mode: DiscoverMode;
  isActive: boolean;
  /** Scrolls with the grid, above its filter chips. */
  intro: ReactNode;
  onCollapseHeader(isCollapsed: boolean): void;
  /** Runs on pull to refresh, before the search is repeated. */
  beforeRefresh?(): Promise<unknown>;
}

const getItemType = (item: GridItem) => ('adIndex' in item ? 'ad' : 'tile');

function setItemSpan(layout: { span?: number }, item: GridItem) {
  layout.span = 'adIndex' in item ? COLUMN_COUNT : 1;
}

export function MemberGrid({
  mode,
  isActive,
  intro,
  onCollapseHeader,
  beforeRefresh,
}: MemberGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isPremium } = useMe();
  const { query, request, restartSearch } = useMemberSearch(mode, isActive);
  const handleScroll = useCollapsingHeader(HEADER_HEIGHT, onCollapseHeader);
  const tiles = useMemo(() => listUniqueTiles(query.data?.pages ?? []), [query.data]);
  const items = useMemo(() => (isPremium ? tiles : insertHouseAds(tiles)), [isPremium, tiles]);

  const listRef = useRef<FlashListRef<GridItem>>(null);
  const inactiveRef = useRef(null);
  useScrollToTop(isActive ? listRef : inactiveRef);
  const searchKey = hashKey([request]);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  // A ref keeps `openProfile` stable, so that a change to one tile re-renders only that tile.
  const tilesRef = useRef(tiles);
  useEffect(() => void (tilesRef.current = tiles), [tiles]);
  const openProfile = useCallback(
    (memberId: string) =>
      navigation.navigate('Profile', { memberId, memberIds: tilesRef.current.map(({ id }) => id) }),
    [navigation],
  );
  const renderItem = useCallback<ListRenderItem<GridItem>>(
    ({ item }) =>
      'adIndex' in item ? (
        <View style={{ padding: CELL_PADDING }}>
          <HouseAd index={item.adIndex} />
        </View>
      ) : (
        <GridCell tile={item} onPress={openProfile} />
      ),
    [openProfile],
  );

  const end = (
    <SearchEnd
      request={request}
      widerSearch={query.data?.pages.at(-1)?.widerSearch}
      isEmpty={tiles.length === 0}
    />
  );
  return (
    <PagedList
      ref={listRef}
      query={query}
      data={items}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ id }) => id}
      getItemType={getItemType}
      overrideItemLayout={setItemSpan}
      renderItem={renderItem}
      skeleton={<GridSkeleton />}
      empty={end}
      end={end}
      ListHeaderComponent={
        <View className="gap-2.5 pb-[7px] pt-1" style={{ paddingHorizontal: 16 - GRID_PADDING }}>
          {intro}
          {!isOnline && query.data ? (
            <OfflineBanner
              message={t('discover.offline', { time: formatRecentTime(query.dataUpdatedAt) })}
            />
          ) : (
            <FilterChips mode={mode} />
          )}
        </View>
      }
      onRefresh={async () => {
        await beforeRefresh?.();
        await restartSearch();
      }}
      onScroll={handleScroll}
      onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
      progressViewOffset={HEADER_HEIGHT}
      contentContainerStyle={{ paddingTop: HEADER_HEIGHT, paddingHorizontal: GRID_PADDING }}
    />
  );
}
