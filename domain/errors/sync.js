export const syncErrors = {};
