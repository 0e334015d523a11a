import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';

import { DomainError } from '../../domain/errors';
import { MAX_RESOURCE_BYTES } from '../fetcher/resourceFetcher';

const parseRawBody = promisify(express.raw({ type: () => true, limit: MAX_RESOURCE_BYTES }));
const parseFormBody = promisify(
  multer({ limits: { fileSize: MAX_RESOURCE_BYTES, files: 1, fields: 10, fieldSize: 1024 } }).any(),
);

async function readFormFile(request: Request, response: Response): Promise<Buffer | undefined> {
  try {
    await parseFormBody(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new DomainError(413, 'request_too_large', `The file is over ${MAX_RESOURCE_BYTES} bytes`);
    }
    throw new DomainError(400, 'malformed_request', 'The multipart body must be well formed and hold one file');
  }
  return Array.isArray(request.files) ? request.files[0]?.buffer : undefined;
}

/** The bytes of an upload, sent either as the whole body or as the one file of a multipart form. */
export async function readUpload(request: Request, response: Response): Promise<Buffer> {
  const content: unknown = request.is('multipart')
    ? await readFormFile(request, response)
    : await parseRawBody(request, response).then(() => request.body);
  if (Buffer.isBuffer(content)) return content;
  throw new DomainError(422, 'invalid_image', 'The body must be an image, or a multipart form that holds one');
}
