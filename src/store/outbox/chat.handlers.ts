import { cacheMessage } from '@/services/chat-cache';
import { chatKeys } from '@/services/chat-keys';
import { uploadPhoto } from '@/services/photos.service';
import { invalidateMemberLists, markMemberUnavailable } from '@/services/relationship-cache';
import { hasErrorCode } from '@/services/request-error';
import type { OutboxHandler, OutboxServices } from './outbox-handler';

export interface UnsentPhoto {
  /** From `photoFiles.keep`. */
  fileKey: string;
  width: number;
  height: number;
}

type MessagePayload = { recipientId: string } & (
  { kind: 'text'; body: string } | { kind: 'photo'; photo: UnsentPhoto }
);

/** The server purges an upload that is never sent. */
async function uploadChatPhoto(
  services: OutboxServices,
  photo: UnsentPhoto,
  clientId: string,
  signal: AbortSignal,
) {
  const { queryClient, photoFiles } = services;
  const { id } = await uploadPhoto(services, {
    uri: photoFiles.getKeptUri(photo.fileKey),
    purpose: 'chat',
    clientId,
    signal,
    onProgress: (progress) => queryClient.setQueryData(chatKeys.uploadProgress(clientId), progress),
  });
  return id;
}

const message: OutboxHandler<MessagePayload> = {
  isKeptWhenRefused: true,
  canSend: ({ socketClient }) => socketClient.isReady(),

  async send(services, payload, clientId, signal) {
    const { socketClient, queryClient } = services;
    const { recipientId } = payload;
    const content =
      payload.kind === 'text'
        ? { kind: payload.kind, body: payload.body }
        : {
            kind: payload.kind,
            photoId: await uploadChatPhoto(services, payload.photo, clientId, signal),
          };
    try {
      const event = { type: 'message.send', clientId, recipientId, ...content } as const;
      cacheMessage(queryClient, recipientId, await socketClient.sendMessage(event));
    } catch (error) {
      if (hasErrorCode(error, 'member_unavailable')) {
        markMemberUnavailable(queryClient, recipientId);
        invalidateMemberLists(queryClient);
      }
      throw error;
    }
  },

  dispose({ photoFiles }, payload) {
    if (payload.kind === 'photo') photoFiles.remove(photoFiles.getKeptUri(payload.photo.fileKey));
  },
};

const readReceipt: OutboxHandler<{ conversationId: string; sequence: number }> = {
  canSend: ({ socketClient }) => socketClient.isReady(),
  send: async ({ socketClient }, messageKey) =>
    socketClient.sendReceipt({ type: 'message.read', ...messageKey }),
};

export const chatHandlers = { message, readReceipt };
