import type { RateLimit } from '../../adapters/rate-limiter.js';
import { binarySchema } from '../../http/common.schemas.js';
import { defineRoute } from '../../http/route.js';
import { readAuthorizedPhoto } from './photo-access.js';
import {
  photoOrderSchema,
  photoParamsSchema,
  photoQuerySchema,
  photoUploadSchema,
  uploadedPhotoSchema,
} from './photos.schemas.js';
import { removeProfilePhoto, reorderPhotos, uploadPhoto } from './photos.service.js';

const uploadsLimit: RateLimit = { name: 'photo-uploads', limit: 120, windowSeconds: 3600 };

export const photosRoutes = [
  defineRoute({
    method: 'post',
    path: '/photos',
    summary: 'Upload a JPEG, PNG or WebP photo for the profile or for a chat',
    access: 'account',
    rateLimit: uploadsLimit,
    bodyEncoding: 'multipart',
    body: photoUploadSchema,
    response: uploadedPhotoSchema,
    handle: ({ context, session, body }) => uploadPhoto(context, session, body),
  }),
  defineRoute({
    method: 'put',
    path: '/photos/order',
    summary: 'Reorder the profile photos',
    access: 'account',
    body: photoOrderSchema,
    handle: ({ context, session, body }) => reorderPhotos(context, session.memberId, body.photoIds),
  }),
  defineRoute({
    method: 'get',
    path: '/photos/{photoId}',
    summary: 'Read a profile, chat or evidence photo',
    access: 'account',
    params: photoParamsSchema,
    query: photoQuerySchema,
    response: binarySchema,
    responseType: 'image/webp',
    handle: ({ context, session, params, query }) =>
      readAuthorizedPhoto(context, session, params.photoId, query.size),
  }),
  defineRoute({
    method: 'delete',
    path: '/photos/{photoId}',
    summary: 'Remove a profile photo',
    access: 'account',
    params: photoParamsSchema,
    handle: ({ context, session, params }) => removeProfilePhoto(context, session, params.photoId),
  }),
];
