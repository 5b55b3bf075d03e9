import type { LocalNotifications, NotificationPermission } from '@/adapters/local-notifications';
import type { PushData } from '@/adapters/push';
import { palettes } from '@/constants/palette';
import { getDevSetting, setDevSetting } from '../dev-settings';

const DISPLAY_MS = 8000;

const openListeners = new Set<(data: PushData) => void>();
let dismissBanner: () => void = () => undefined;

/** Draws a notification as a banner on the page. The permission prompt answers with a dev setting. */
export const browserLocalNotifications: LocalNotifications = {
  getPermission: () =>
    getDevSetting<NotificationPermission>('notificationPermission', 'undetermined'),
  openSettings: () => setDevSetting('notificationPermission', 'granted'),
  dismissAll: async () => dismissBanner(),

  async requestPermission() {
    const answer = await getDevSetting<NotificationPermission>('notificationAnswer', 'granted');
    await setDevSetting('notificationPermission', answer);
    return answer;
  },

  async show({ title, body, data }) {
    dismissBanner();
    const banner = document.createElement('button');
    banner.textContent = `${title}: ${body}`;
    banner.style.cssText = `position: fixed; inset: 8px 8px auto; padding: 16px; border: 0;
      border-radius: 16px; background: ${palettes.dark.card}; color: ${palettes.dark.foreground}`;
    banner.onclick = () => {
      banner.remove();
      for (const listener of openListeners) listener(data);
    };
    document.body.append(banner);
    dismissBanner = () => banner.remove();
    setTimeout(dismissBanner, DISPLAY_MS);
  },

  onOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};
