export type LocalNotifications = object;

export const deviceLocalNotifications: LocalNotifications = {};
