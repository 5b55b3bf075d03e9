export type PushKind = 'message' | 'gift' | 'viewer' | 'feed';

/** Holds generic text and an opaque id only: no name, message, photo or gift. */
export interface PushNotification {
  title: string;
  body: string;
  data: { kind: PushKind; targetId?: string };
}

export interface PushSender {
  send(pushToken: string, notification: PushNotification): Promise<void>;
}

/** No push vendor is integrated, and the production app registers no token. */
export const unavailablePushSender: PushSender = { send: () => Promise.resolve() };
