import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '@/context/theme';
import { useErrorToast } from './use-error-toast';
import { useIsOnline } from './use-is-online';

/** The `refreshControl` of a scroll view. It shows a rejection of `onRefresh` as a toast. */
export function useRefreshControl(onRefresh: () => Promise<unknown>, progressViewOffset?: number) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    if (!isOnline) return;
    setIsRefreshing(true);
    await onRefresh().catch(showError);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      progressViewOffset={progressViewOffset}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.overlay}
    />
  );
}
