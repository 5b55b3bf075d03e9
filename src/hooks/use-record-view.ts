import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '@/context/dependencies';
import { recordView } from '@/services/viewers.service';
import { useIsOnline } from './use-is-online';
import { useIsScreenVisible } from './use-is-screen-visible';
import { useMe } from './use-me';

/** Records a view while the calling screen shows the member's profile. Pass undefined until it does. */
export function useRecordView(memberId: string | undefined): void {
  const { apiClient } = useDependencies();
  const me = useMe();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({ mutationFn: (id: string) => recordView(apiClient, id) });

  const shouldRecord = isVisible && isOnline && me.privacy.showInViewers && memberId !== me.id;
  useEffect(() => {
    if (memberId && shouldRecord) mutate(memberId);
  }, [memberId, shouldRecord, mutate]);
}
