import { defineRoute } from '../../http/route.js';
import {
  meSchema,
  notificationSettingsSchema,
  privacySettingsSchema,
  profileUpdateSchema,
} from './me.schemas.js';
import {
  getMe,
  updateNotificationSettings,
  updatePrivacySettings,
  updateProfile,
} from './me.service.js';

export const meRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: "Get the member's own account, profile and settings",
    access: 'account',
    response: meSchema,
    handle: ({ context, session }) => getMe(context, session.memberId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/profile',
    summary: 'Change profile fields',
    access: 'account',
    body: profileUpdateSchema,
    response: meSchema,
    async handle({ context, session, body }) {
      await updateProfile(context, session.memberId, body);
      return getMe(context, session.memberId);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/me/privacy',
    summary: 'Change privacy settings',
    access: 'account',
    body: privacySettingsSchema.partial(),
    response: meSchema,
    async handle({ context, session, body }) {
      await updatePrivacySettings(context, session.memberId, body);
      return getMe(context, session.memberId);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notifications',
    summary: 'Change notification switches',
    access: 'account',
    body: notificationSettingsSchema.partial(),
    response: meSchema,
    async handle({ context, session, body }) {
      await updateNotificationSettings(context, session.memberId, body);
      return getMe(context, session.memberId);
    },
  }),
];
