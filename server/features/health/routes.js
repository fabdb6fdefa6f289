import { nothing } from '../../../domain/schemas/common.js';

const checkHealth = ({ db }) => ({ status: 'ok', schemaVersion: db.value('PRAGMA user_version') });

export const endpoints = [{ route: 'GET /health', permission: 'public', schema: nothing, handle: checkHealth }];
