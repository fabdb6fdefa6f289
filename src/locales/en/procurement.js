export const procurement = {};
