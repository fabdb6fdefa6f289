import { Problem } from '../../domain/errors/index.js';

const answer = (code) => (request, response) => {
  const error = new Problem(code);
  request.resume();
  response.status(error.status).json({ error });
};

const FAULTS = {
  timeout: (request, response, next, silenceMs) => setTimeout(() => request.socket.destroy(), silenceMs).unref(),
  500: answer('server_fault'),
  // What a proxy says while the server behind it is down.
  502(request, response) {
    request.resume();
    response.status(502).send('<h1>502 Bad Gateway</h1>');
  },
  409: answer('edit_conflict'),
  403: answer('forbidden'),
  401: answer('unauthenticated'),
  'lost reply'(request, response, next) {
    response.send = () => request.socket.destroy();
    next();
  },
};

export const FAULT_NAMES = Object.keys(FAULTS);

/** Stands in front of the real API and makes its calls fail. A timeout is `silenceMs` of nothing, and then a cut line. */
export function createFaultSwitch({ silenceMs = 300_000 } = {}) {
  let fault = null;
  let spared = 0;

  return {
    current: () => fault,
    /** Sets one of FAULT_NAMES, or null for none. It begins `after` so many more calls. */
    set(name, { after = 0 } = {}) {
      fault = FAULT_NAMES.includes(name) ? name : null;
      spared = after;
    },
    middleware(request, response, next) {
      spared -= 1;
      if (!fault || spared >= 0) next();
      else FAULTS[fault](request, response, next, silenceMs);
    },
  };
}
