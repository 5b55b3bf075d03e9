import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { pushKinds, type PushData, type PushNotification } from './push';

const CHANNEL_ID = 'default';

/** `denied` means that only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** The system's notification permission and tray. */
export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  /** `channelName` labels the app's notifications in Android's settings. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  show(notification: PushNotification, channelName: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports, once, the notification that launched the app. Returns the function that unsubscribes. */
  onOpen(listener: (data: PushData) => void): () => void;
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither its permission prompt nor a notification until a channel exists. */
function createChannel(name: string) {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

function parsePushData({ notification }: Notifications.NotificationResponse): PushData | null {
  const { kind, targetId } = notification.request.content.data ?? {};
  const knownKind = pushKinds.find((candidate) => candidate === kind);
  if (!knownKind) return null;
  return { kind: knownKind, targetId: typeof targetId === 'string' ? targetId : undefined };
}

export const deviceLocalNotifications: LocalNotifications = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  async requestPermission(channelName) {
    await createChannel(channelName);
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async show({ title, body, data }, channelName) {
    // Without a handler, the system hides a notification while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await createChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { ...data } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  onOpen(listener) {
    function reportResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const data = parsePushData(response);
      if (data) listener(data);
    }
    reportResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },
};
