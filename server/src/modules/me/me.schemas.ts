import { z } from 'zod';
import { catalog } from '../../catalog.js';
import { locationModes } from '../../database/schema/locations.js';
import { photoStates } from '../../database/schema/photos.js';
import { createSetSchema, createTextSchema } from '../../http/common.schemas.js';
import { limits } from '../../limits.js';

export const profileFieldsSchema = z
  .object({
    displayName: z.string(),
    bio: z.string(),
    tags: createSetSchema(z.enum(catalog.tags), limits.tagMaxCount),
    lookingFor: createSetSchema(z.enum(catalog.lookingFor), catalog.lookingFor.length),
    heightCm: z.int().min(limits.heightMinCm).max(limits.heightMaxCm).nullable(),
    bodyType: z.enum(catalog.bodyTypes).nullable(),
    position: z.enum(catalog.positions).nullable(),
    relationship: z.enum(catalog.relationships).nullable(),
    languages: createSetSchema(z.enum(catalog.languages), limits.languageMaxCount),
  })
  .meta({ id: 'ProfileFields' });

export const profileUpdateSchema = z
  .object({
    ...profileFieldsSchema.shape,
    displayName: z
      .string()
      .overwrite((name) => name.replaceAll(/\s+/g, ' '))
      .pipe(createTextSchema(limits.displayNameMinLength, limits.displayNameMaxLength)),
    bio: createTextSchema(0, limits.bioMaxLength),
  })
  .partial()
  .meta({ id: 'ProfileUpdate' });

export const privacySettingsSchema = z
  .object({
    showInExplore: z.boolean(),
    showInViewers: z.boolean(),
    messageFrom: z.enum(['everyone', 'premiumOrFavorites']),
  })
  .meta({ id: 'PrivacySettings' });

export const notificationSettingsSchema = z
  .object({ messages: z.boolean(), gifts: z.boolean(), viewers: z.boolean(), feed: z.boolean() })
  .meta({ id: 'NotificationSettings' });

const ownPhotoSchema = z
  .object({ id: z.uuid(), thumbhash: z.string(), state: z.enum(photoStates) })
  .meta({ id: 'OwnPhoto' });

const ownLocationSchema = z
  .object({
    mode: z.enum(locationModes),
    cityId: z.int(),
    cityName: z.string(),
    protectedCountryCode: z
      .string()
      .nullable()
      .describe('The criminalizing country that he is in. Arriving there sets the mode to `off`.'),
    protectedCountryName: z.string().nullable(),
  })
  .meta({ id: 'OwnLocation' });

export const meSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    role: z.enum(['member', 'moderator']),
    age: z.int(),
    isSetupComplete: z.boolean(),
    isPremium: z.boolean(),
    premiumUntil: z.date().nullable(),
    profile: profileFieldsSchema,
    photos: z.array(ownPhotoSchema),
    location: z.union([ownLocationSchema, z.null()]),
    privacy: privacySettingsSchema,
    notifications: notificationSettingsSchema,
  })
  .meta({ id: 'Me' });

export type Me = z.input<typeof meSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type PrivacySettings = z.infer<typeof privacySettingsSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
