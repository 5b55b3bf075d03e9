import { randomUUID } from 'expo-crypto';
import type { Push, PushData, PushNotification } from '@/adapters/push';
import { getDevSetting, setDevSetting } from './dev-settings';

export interface FakePush extends Push {
  /** Delivers a test notification, as the push service would. */
  emit(notification: PushNotification): void;
  /** Makes the next start behave as if a tap on this notification had launched the app. */
  setLaunchNotification(data: PushData): Promise<void>;
}

export function createFakePush(): FakePush {
  const receiveListeners = new Set<(notification: PushNotification) => void>();
  const pushToken = `fake-${randomUUID()}`;

  return {
    isAvailable: true,
    register: async () => pushToken,
    setLaunchNotification: (data) => setDevSetting('launchNotification', data),

    emit(notification) {
      for (const listener of receiveListeners) listener(notification);
    },

    onReceive(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },

    onOpen(listener) {
      let isSubscribed = true;
      void getDevSetting<PushData | null>('launchNotification', null).then(async (data) => {
        if (!data || !isSubscribed) return;
        listener(data);
        await setDevSetting('launchNotification', null);
      });
      return () => (isSubscribed = false);
    },
  };
}
