import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useSeenViewers } from '@/hooks/use-seen-viewers';
import { viewersQueryKey, type Overview } from '@/services/viewers.service';
import { FreeViewerList } from './FreeViewerList';
import { FullViewerList } from './FullViewerList';

export function ViewerList({ overview, isOpen }: { overview: Overview; isOpen: boolean }) {
  const queryClient = useQueryClient();
  const newAfterMs = useSeenViewers(overview);
  const [wasLocked, setWasLocked] = useState(false);
  if (!isOpen && !wasLocked) setWasLocked(true);

  const onRefresh = () =>
    queryClient.invalidateQueries({ queryKey: viewersQueryKey }, { throwOnError: true });
  const listProps = { overview, newAfterMs, onRefresh };
  return (
    <>
      <OfflineBanner className="mx-4 mb-2" />
      {isOpen && overview.viewerCount > 0 ? (
        <FullViewerList {...listProps} isRevealed={wasLocked} />
      ) : (
        <FreeViewerList {...listProps} />
      )}
    </>
  );
}
