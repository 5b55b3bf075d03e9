import { z } from 'zod';

export const serverEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('viewer.new') }),
    z.object({ type: z.literal('feed.new') }),
    z.object({ type: z.literal('gift.received'), conversationId: z.uuid() }),
    /** The member's own account changed: a photo review, a notice, points or Premium. */
    z.object({ type: z.literal('account.changed') }),
    /** The member is no longer visible to the receiver. It does not say why. */
    z.object({ type: z.literal('member.unavailable'), memberId: z.uuid() }),
  ])
  .meta({ id: 'ServerEvent' });

export type ServerEvent = z.infer<typeof serverEventSchema>;

/** Published as components of the OpenAPI document. */
export const socketSchemas: z.ZodType[] = [serverEventSchema];
