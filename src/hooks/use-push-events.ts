import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { PushData, PushNotification } from '@/adapters/push';
import { useDependencies } from '@/context/dependencies';
import { registerDevice } from '@/services/chat.service';
import { useNotificationPermission } from './use-notification-permission';
import { useOnForeground } from './use-on-foreground';

const tabsByKind = { message: 'Chats', gift: 'Chats', viewer: 'Viewers', feed: 'Feed' } as const;

/** Sends this device's token once permission is granted, and again on foreground after a failure. */
function useDeviceRegistration(isGranted: boolean): void {
  const { apiClient, push } = useDependencies();
  const { mutate, isError } = useMutation({
    async mutationFn() {
      const pushToken = await push.register();
      const platform = Platform.OS === 'android' ? 'android' : 'ios';
      if (pushToken) await registerDevice(apiClient, { pushToken, platform });
    },
  });
  useEffect(() => {
    if (isGranted) mutate();
  }, [isGranted, mutate]);
  useOnForeground(() => {
    if (isGranted && isError) mutate();
  });
}

export function usePushEvents(): void {
  const { t } = useTranslation();
  const { push, localNotifications, navigationRef, socketClient } = useDependencies();
  const isGranted = useNotificationPermission().status === 'granted';
  useDeviceRegistration(isGranted);

  const showNotification = useEffectEvent((notification: PushNotification) => {
    const isChat = tabsByKind[notification.data.kind] === 'Chats';
    const hasInAppBanner = isChat && focusManager.isFocused() && socketClient.isReady();
    if (!isGranted || hasInAppBanner) return;
    void localNotifications.show(notification, t('chat.notifications.channelName'));
  });

  const openTarget = useEffectEvent(({ kind, targetId }: PushData) => {
    const screen = tabsByKind[kind];
    navigationRef.navigate('Tabs', { screen }, { pop: true });
    if (screen === 'Chats' && targetId) {
      navigationRef.navigate('Conversation', { conversationId: targetId });
    }
  });

  useEffect(() => {
    const subscriptions = [
      push.onReceive((notification) => showNotification(notification)),
      push.onOpen((data) => openTarget(data)),
      localNotifications.onOpen((data) => openTarget(data)),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      // Sign-out leaves nothing in the notification tray.
      void localNotifications.dismissAll();
    };
  }, [push, localNotifications]);
}
