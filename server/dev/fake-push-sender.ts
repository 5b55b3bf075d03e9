import type { PushNotification, PushSender } from '../src/adapters/push-sender.js';

export interface FakePushSender extends PushSender {
  log: { pushToken: string; notification: PushNotification }[];
}

export function createFakePushSender(): FakePushSender {
  const log: FakePushSender['log'] = [];
  return {
    log,
    async send(pushToken, notification) {
      log.push({ pushToken, notification });
    },
  };
}
