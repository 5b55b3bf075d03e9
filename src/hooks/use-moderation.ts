import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { ApiClient } from '@/services/api-client';
import type { PhotoDecision, ReportDecision } from '@/services/generated/api';
import {
  decidePhoto,
  decideReport,
  getQueueCounts,
  liftSuspension,
  listActions,
  listQueuedPhotos,
  listQueuedReports,
  listSuspensions,
} from '@/services/moderation.service';
import { cursorPaging, updatePages } from '@/services/paging';
import { useErrorToast } from './use-error-toast';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const moderationQueryKey = ['moderation'];

/** Other moderators work on the same queues. */
const MODERATION_STALE_TIME_MS = 0;

function useModerationList<Item>(
  name: string,
  listItems: (apiClient: ApiClient, cursor?: string) => Promise<Page<Item>>,
) {
  const { apiClient } = useDependencies();
  return useInfiniteQuery({
    queryKey: [...moderationQueryKey, name],
    queryFn: ({ pageParam }) => listItems(apiClient, pageParam),
    ...cursorPaging,
    select: (data) => data.pages.flatMap((page) => page.items),
    staleTime: MODERATION_STALE_TIME_MS,
  });
}

export const useReportQueue = () => useModerationList('reports', listQueuedReports);
export const usePhotoQueue = () => useModerationList('photos', listQueuedPhotos);
export const useSuspensions = () => useModerationList('suspensions', listSuspensions);

export function useActionLog(memberId?: string) {
  return useModerationList(`actions/${memberId ?? 'all'}`, (apiClient, cursor) =>
    listActions(apiClient, { memberId, cursor }),
  );
}

export function useQueueCounts() {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: [...moderationQueryKey, 'counts'],
    queryFn: () => getQueueCounts(apiClient),
    staleTime: MODERATION_STALE_TIME_MS,
  });
}

/** Removes the item from its queue at once. The refetch after the last decision refills the queue. */
function useDecision<Decision>(
  queueName: string,
  sendDecision: (apiClient: ApiClient, id: string, decision: Decision) => Promise<void>,
) {
  const { apiClient } = useDependencies();
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const queryKey = [...moderationQueryKey, queueName];

  return useMutation({
    mutationKey: moderationQueryKey,
    mutationFn: ({ id, decision }: { id: string; decision: Decision }) =>
      sendDecision(apiClient, id, decision),
    async onMutate({ id }) {
      await queryClient.cancelQueries({ queryKey });
      const previousQueue = queryClient.getQueryData<InfiniteData<Page<{ id: string }>>>(queryKey);
      queryClient.setQueryData(
        queryKey,
        previousQueue &&
          updatePages(previousQueue, ({ items }) => ({
            items: items.filter((item) => item.id !== id),
          })),
      );
      return previousQueue;
    },
    onError(error, _variables, previousQueue) {
      queryClient.setQueryData(queryKey, previousQueue);
      showError(error);
    },
    onSettled() {
      const isLastDecision = queryClient.isMutating({ mutationKey: moderationQueryKey }) === 1;
      if (isLastDecision) void queryClient.invalidateQueries({ queryKey: moderationQueryKey });
    },
  });
}

export const useReportDecision = () => useDecision<ReportDecision>('reports', decideReport);
export const usePhotoDecision = () => useDecision<PhotoDecision>('photos', decidePhoto);

export function useLiftSuspension() {
  const { apiClient } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (memberId: string) => liftSuspension(apiClient, memberId),
    onError: useErrorToast(),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: moderationQueryKey }),
  });
}
