import { z } from 'zod';
import { users } from '../../database/schema/accounts.js';
import { moderationActionKinds, reportSubjectKinds } from '../../database/schema/moderation.js';
import { idSchema } from '../../http/common.schemas.js';
import { photoReferenceSchema } from '../../rules/member-summary.js';
import { messageKindSchema, reportReasonSchema } from '../reports/reports.schemas.js';

/** All that a moderator learns about a member: no email address, birth date or location. */
const moderatedMemberSchema = z
  .object({
    id: z.uuid(),
    status: z.enum(users.status.enumValues),
    displayName: z.string().nullable().describe('Null after deletion.'),
    age: z.int().nullable(),
    photo: z.union([photoReferenceSchema, z.null()]),
    joinedAt: z.date(),
    warningCount: z.int(),
    hiddenPhotoCount: z.int(),
    suspensionCount: z.int(),
    reportCount: z.int(),
  })
  .meta({ id: 'ModeratedMember' });

const evidenceMessageSchema = z
  .object({
    kind: messageKindSchema,
    text: z.string().nullable(),
    sourcePhotoId: z.uuid().nullable(),
    isFromTarget: z.boolean(),
    isReported: z.boolean(),
  })
  .meta({ id: 'EvidenceMessage' });

const evidencePhotoSchema = z
  .object({
    ...photoReferenceSchema.shape,
    sourcePhotoId: z.uuid(),
    canHide: z.boolean().describe('False when the original is hidden or deleted.'),
  })
  .meta({ id: 'EvidencePhoto' });

export const queuedReportSchema = z
  .object({
    id: z.uuid(),
    member: moderatedMemberSchema,
    subjectKind: z.enum(reportSubjectKinds),
    reason: reportReasonSchema,
    text: z.string().nullable(),
    createdAt: z.date(),
    evidence: z.object({
      profile: z.object({ displayName: z.string(), age: z.int(), bio: z.string() }).nullable(),
      post: z.object({ text: z.string().nullable() }).nullable(),
      messages: z.array(evidenceMessageSchema),
      reportedPhotoId: z.uuid().nullable().describe('The `sourcePhotoId` of the reported photo.'),
    }),
    photos: z.array(evidencePhotoSchema),
  })
  .meta({ id: 'QueuedReport' });

export const queuedPhotoSchema = z
  .object({ ...photoReferenceSchema.shape, createdAt: z.date(), member: moderatedMemberSchema })
  .meta({ id: 'QueuedPhoto' });

export const suspensionSchema = z
  .object({ member: moderatedMemberSchema, reason: reportReasonSchema, createdAt: z.date() })
  .meta({ id: 'Suspension' });

export const loggedActionSchema = z
  .object({
    id: z.int(),
    kind: z.enum(moderationActionKinds),
    reason: z.union([reportReasonSchema, z.null()]),
    memberName: z.string().nullable(),
    moderatorId: z.uuid(),
    moderatorName: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'LoggedAction' });

export const reportDecisionSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('dismiss') }),
    z.object({ kind: z.literal('warn'), reason: reportReasonSchema }),
    z.object({ kind: z.literal('suspend'), reason: reportReasonSchema }),
    z.object({ kind: z.literal('hidePhoto'), reason: reportReasonSchema, sourcePhotoId: idSchema }),
  ])
  .meta({ id: 'ReportDecision' });

export const photoDecisionSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('approvePhoto') }),
    z.object({ kind: z.literal('hidePhoto'), reason: reportReasonSchema }),
  ])
  .meta({ id: 'PhotoDecision' });

/** It has no time, report or moderator, which could point to the reporter. */
export const noticeSchema = z
  .object({
    id: z.int(),
    kind: z.enum(['warn', 'hidePhoto']),
    reason: reportReasonSchema,
    photo: z.union([photoReferenceSchema, z.null()]).describe('A hidden profile photo.'),
  })
  .meta({ id: 'Notice' });

export type ModeratedMember = z.infer<typeof moderatedMemberSchema>;
export type QueuedReport = z.infer<typeof queuedReportSchema>;
export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>;
export type Suspension = z.infer<typeof suspensionSchema>;
export type LoggedAction = z.infer<typeof loggedActionSchema>;
export type ReportDecision = z.infer<typeof reportDecisionSchema>;
export type PhotoDecision = z.infer<typeof photoDecisionSchema>;
export type Notice = z.infer<typeof noticeSchema>;
