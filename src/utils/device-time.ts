import { getCalendars } from 'expo-localization';

export function getTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

/**
 * The reading of the device's clock at which the server's clock reads `instant`, so that a wrong
 * device clock cancels out. Call it on receiving the response that holds `serverTime`.
 */
export function convertToDeviceTime(instant: string, serverTime: string): string {
  return new Date(Date.now() + Date.parse(instant) - Date.parse(serverTime)).toISOString();
}
