import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { found } from '../../../domain/errors/index.js';
import { LIMITS } from '../../../domain/limits.js';
import { byId } from '../../../domain/schemas/common.js';
import { photoAddress, photoUpload } from '../../../domain/schemas/fieldWork.js';
import { addPhoto, deletePhoto, downloadOwnPhoto } from './service.js';

async function receivePhoto(ctx, { id = randomUUID(), file, ...given }) {
  const { thumbnailKey, ...photo } = await addPhoto(ctx, { ...given, id, bytes: await readFile(file.path) });
  return photo;
}

async function removePhoto(ctx, input) {
  found(await deletePhoto(ctx, input));
}

export const endpoints = [
  {
    route: 'POST /photos',
    permission: 'sell',
    schema: photoUpload,
    uploadMegabytes: LIMITS.imageMegabytes,
    transaction: false,
    handle: receivePhoto,
  },
  { route: 'GET /photos/:id', permission: 'sell', schema: photoAddress, handle: downloadOwnPhoto },
  { route: 'DELETE /photos/:id', permission: 'sell', schema: byId, transaction: false, handle: removePhoto },
];
