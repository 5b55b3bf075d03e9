import { getCalendars } from 'expo-localization';

export function getTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

/**
 * The reading of the device's clock at which the server's clock reads `instant`, given a response
 * that was produced at `serverTime` and received at `receivedAtMs`. A wrong device clock cancels out.
 */
export function convertToDeviceTime(
  instant: string,
  serverTime: string,
  receivedAtMs: number,
): string {
  return new Date(receivedAtMs + Date.parse(instant) - Date.parse(serverTime)).toISOString();
}
