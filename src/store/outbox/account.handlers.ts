import type {
  NotificationSettings,
  PrivacySettings,
  ProfileUpdate,
} from '@/services/generated/api';
import {
  cacheMe,
  updateNotificationSettings,
  updatePrivacySettings,
  updateProfile,
} from '@/services/me.service';
import type { OutboxHandler } from './outbox-handler';

const profile: OutboxHandler<ProfileUpdate> = {
  isKeptWhenRefused: true,
  applyToMe: (me, changes) => ({ ...me, profile: { ...me.profile, ...changes } }),
  send: async ({ apiClient, queryClient }, changes) =>
    cacheMe(queryClient, await updateProfile(apiClient, changes)),
};

const privacy: OutboxHandler<Partial<PrivacySettings>> = {
  isUrgent: true,
  applyToMe: (me, changes) => ({ ...me, privacy: { ...me.privacy, ...changes } }),
  send: async ({ apiClient, queryClient }, changes) =>
    cacheMe(queryClient, await updatePrivacySettings(apiClient, changes)),
};

const notifications: OutboxHandler<Partial<NotificationSettings>> = {
  applyToMe: (me, changes) => ({ ...me, notifications: { ...me.notifications, ...changes } }),
  send: async ({ apiClient, queryClient }, changes) =>
    cacheMe(queryClient, await updateNotificationSettings(apiClient, changes)),
};

export const accountHandlers = { profile, privacy, notifications };
