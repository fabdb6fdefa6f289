/** Logs each request by its route's pattern, since addresses and bodies can hold codes, tokens and positions. */
export function logRequests(log) {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const { personId, orgId } = response.locals.actor ?? {};
      const ms = Math.round(performance.now() - startedAt);
      log.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms,
        personId,
        orgId,
      });
    });
    next();
  };
}
