import { Problem } from '../../domain/errors/index.js';
import { LIMITS } from '../../domain/limits.js';
import { expectedProblem } from '../faults.js';

// A download that fails has already been described.
const FILE_HEADERS = ['Content-Type', 'Content-Disposition', 'Content-Encoding', 'ETag', 'Last-Modified'];

// Express and its body parser mark the sender's mistakes with a 4xx status.
function requestProblem({ status }) {
  if (status === 413) return new Problem('body_too_large', { megabytes: LIMITS.bodyMegabytes });
  if (status === 404) return new Problem('not_found');
  return new Problem(status >= 400 && status < 500 ? 'unreadable_request' : 'server_fault');
}

export function notFound() {
  throw new Problem('not_found');
}

export function answerErrors(log) {
  return (error, request, response, next) => {
    const problem = expectedProblem(error) ?? requestProblem(error);
    if (problem.status >= 500) log.error({ err: error, route: request.route?.path }, 'request failed');
    if (response.headersSent) return next(error);
    for (const header of FILE_HEADERS) response.removeHeader(header);
    return response.status(problem.status).json({ error: problem });
  };
}
