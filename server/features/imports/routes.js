export { clearAbandoned as onStart } from './uploads.js';

// Each feature lists the endpoints of its own kinds of import, from `importEndpoints`.
export const endpoints = [];
