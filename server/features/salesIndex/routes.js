import { rebuildIfEmpty } from './service.js';

export const endpoints = [];
export const onStart = rebuildIfEmpty;
