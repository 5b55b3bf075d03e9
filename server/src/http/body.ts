import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { limits } from '../limits.js';
import { ApiError, createParameterError } from './api-error.js';
import type { Route } from './route.js';

const parsers = {
  json: promisify(express.json({ limit: limits.requestBodyBytes })),
  form: promisify(express.urlencoded({ limit: limits.requestBodyBytes })),
  multipart: promisify(
    multer({
      limits: { fileSize: limits.photoMaxBytes, files: 1, fields: 8, fieldSize: 1024 },
    }).single('file'),
  ),
};

function convertParserError(error: unknown, encoding: string): ApiError {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    const limit = limits.photoMaxBytes;
    return new ApiError('photo_too_large', `file exceeds ${limit} bytes`, { limit });
  }
  if (error instanceof Error && 'type' in error && error.type === 'entity.too.large') {
    const limit = limits.requestBodyBytes;
    return new ApiError('body_too_large', `body exceeds ${limit} bytes`, { limit });
  }
  return createParameterError('body', `malformed ${encoding} content`);
}

/** Runs after authorization, so that an unauthorized upload is never buffered. */
export async function readBody(
  route: Route,
  request: Request,
  response: Response,
): Promise<unknown> {
  const encoding = route.bodyEncoding ?? 'json';
  try {
    await parsers[encoding](request, response);
  } catch (error) {
    throw convertParserError(error, encoding);
  }
  return request.file ? { ...request.body, file: request.file.buffer } : request.body;
}
