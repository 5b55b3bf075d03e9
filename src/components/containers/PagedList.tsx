import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { useScrollBottomPadding } from '@/hooks/use-insets';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { ListCell } from './ListCell';
import { QueryFallback } from './QueryFallback';

interface PagedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh' | 'ListFooterComponent'
> {
  query: UseInfiniteQueryResult<unknown>;
  skeleton: ReactElement;
  empty: ReactElement;
  /** Shown below the last page. */
  end?: ReactElement | null;
  /** Replaces `query.refetch` on pull to refresh. */
  onRefresh?(): Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list on an infinite query, with its loading, empty, error and offline states, and pull to refresh. */
export function PagedList<Item>({
  query,
  skeleton,
  empty,
  end,
  onRefresh,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const paddingBottom = useScrollBottomPadding();
  const refreshControl = useRefreshControl(
    onRefresh ?? (() => query.refetch({ throwOnError: true })),
    props.progressViewOffset,
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <Spinner className="py-6" />;
    if (query.isFetchNextPageError)
      return <Button variant="ghost" label={t('common.retry')} onPress={loadNextPage} />;
    return !query.hasNextPage && props.data?.length ? end : null;
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      onEndReached={loadNextPage}
      ListEmptyComponent={
        query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : empty
      }
      ListFooterComponent={renderFooter()}
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingBottom,
        ...(contentContainerStyle as object),
      }}
      {...props}
    />
  );
}
