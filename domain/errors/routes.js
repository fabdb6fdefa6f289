export const routeErrors = {};
