import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '@/context/dependencies';
import { recordView } from '@/services/viewers.service';
import { useIsOnline } from './use-is-online';
import { useMe } from './use-me';

/** Records a view while the calling screen shows the member's profile. Pass undefined until it does. */
export function useRecordView(memberId: string | undefined): void {
  const { apiClient } = useDependencies();
  const me = useMe();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({ mutationFn: (id: string) => recordView(apiClient, id) });

  const shouldRecord = isFocused && isOnline && me.privacy.showInViewers && memberId !== me.id;
  useEffect(() => {
    if (memberId && shouldRecord) mutate(memberId);
  }, [memberId, shouldRecord, mutate]);
}
