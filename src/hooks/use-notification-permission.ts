import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { NotificationPermission } from '@/adapters/local-notifications';
import { useDependencies } from '@/context/dependencies';

const queryKey = ['notification-permission'];

interface PermissionState {
  /** `unavailable` when the build has no push service; undefined until it has been read. */
  status: NotificationPermission | 'unavailable' | undefined;
  /** Shows the system's prompt, or its settings when it no longer shows the prompt. */
  request(): Promise<void>;
}

export function useNotificationPermission(): PermissionState {
  const { t } = useTranslation();
  const { push, localNotifications } = useDependencies();
  const queryClient = useQueryClient();
  // It is always stale, so a change in the system settings is read on return to the app.
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => localNotifications.getPermission(),
    enabled: push.isAvailable,
    networkMode: 'always',
    staleTime: 0,
  });

  return {
    status: push.isAvailable ? permission : 'unavailable',
    async request() {
      if (permission === 'denied') await localNotifications.openSettings();
      else await localNotifications.requestPermission(t('chat.notifications.channelName'));
      await queryClient.invalidateQueries({ queryKey });
    },
  };
}
