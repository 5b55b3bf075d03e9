import type { Adapters } from '@/adapters/adapters';

/**
 * Android reports the app as backgrounded while a picker or a system prompt is open. This wraps the
 * adapter calls that open one, so that the app lock can tell them from leaving the app.
 */
export function trackSystemPrompts(adapters: Adapters) {
  const { deviceAuthentication, geolocation, localNotifications, photoFiles } = adapters;
  let openCount = 0;

  function trackPrompt<Args extends unknown[], Result>(open: (...args: Args) => Promise<Result>) {
    return (...args: Args) => {
      openCount += 1;
      return open(...args).finally(() => (openCount -= 1));
    };
  }

  return {
    isSystemPromptOpen: () => openCount > 0,
    deviceAuthentication: {
      ...deviceAuthentication,
      authenticate: trackPrompt(deviceAuthentication.authenticate),
    },
    geolocation: { ...geolocation, requestPermission: trackPrompt(geolocation.requestPermission) },
    localNotifications: {
      ...localNotifications,
      requestPermission: trackPrompt(localNotifications.requestPermission),
    },
    photoFiles: { ...photoFiles, pick: trackPrompt(photoFiles.pick) },
  };
}
