import express from 'express';
import { Problem } from '../../domain/errors/index.js';
import { LIMITS, MEGABYTE } from '../../domain/limits.js';

// A body that was passed over would leave the call to run on its defaults.
function refuseOtherBodies(request, response, next) {
  const isUnread = request.body === undefined && Number(request.get('Content-Length')) > 0;
  if (isUnread || Array.isArray(request.body)) throw new Problem('not_json');
  next();
}

/** Reads the request's JSON object, if it has a body. */
export const readJson = [express.json({ limit: LIMITS.bodyMegabytes * MEGABYTE }), refuseOtherBodies];
