import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '@marram/core';
import multer, { MulterError } from 'multer';
import { ApiError, InvalidInputError } from '../errors';
import type { BodyParser } from './route';

// Uploads stream to the system's temporary directory, so concurrent ones take no memory.
const receiveFile = multer({
  storage: multer.diskStorage({}),
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1000 },
}).single('file');

function toUploadError(error: unknown): unknown {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(413, 'too_large', `That photo is larger than ${MAX_PHOTO_MEGABYTES} MB.`);
  }
  const isFileSystemError = error instanceof Error && 'syscall' in error;
  if (isFileSystemError) return error;
  return new InvalidInputError('Send one photo in the multipart field "file".');
}

/** Sets the body to { file }, the path of a temporary file that the handler has to delete. */
export const photoBodyParser: BodyParser = {
  contentType: 'multipart/form-data',
  middleware(request, response, next) {
    void receiveFile(request, response, (error: unknown) => {
      if (error || !request.file) return next(toUploadError(error));
      request.body = { file: request.file.path };
      next();
    });
  },
};
