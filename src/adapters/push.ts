export const pushKinds = ['message', 'gift', 'viewer', 'feed'] as const;

export interface PushData {
  kind: (typeof pushKinds)[number];
  /** The conversation's id, for a message or a gift. */
  targetId?: string;
}

/** Holds generic text and an opaque id only: no name, message, photo or gift. */
export interface PushNotification {
  title: string;
  body: string;
  data: PushData;
}

/** Remote push. Each `on…` function returns the function that unsubscribes. */
export interface Push {
  /** False when the build has no push service. */
  isAvailable: boolean;
  /** Resolves to this device's token, or to null when there is none. */
  register(): Promise<string | null>;
  onReceive(listener: (notification: PushNotification) => void): () => void;
  /** Also reports, once, the notification that launched the app. */
  onOpen(listener: (data: PushData) => void): () => void;
}

/** No push vendor is integrated, so the production app registers no token. */
export const unavailablePush: Push = {
  isAvailable: false,
  register: () => Promise.resolve(null),
  onReceive: () => () => undefined,
  onOpen: () => () => undefined,
};
