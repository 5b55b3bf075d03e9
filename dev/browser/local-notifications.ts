import type { LocalNotifications } from '@/adapters/local-notifications';

export const browserLocalNotifications: LocalNotifications = {};
