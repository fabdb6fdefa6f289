import { createApp } from '../../../server/app.js';
import { ANALYSIS } from './analysis.js';
import { CATALOGUE } from './catalogue.js';
import { FIELD_WORK } from './fieldWork.js';
import { PEOPLE } from './people.js';

export { addScene } from './scene.js';

/**
 * A valid call of every route, or a list of them where callers differ. Each takes a scene, makes whatever the call uses
 * up, and gives `[person, input, optional inputs, wait for work that outlasts the reply]`.
 */
const TABLE = { ...PEOPLE, ...CATALOGUE, ...ANALYSIS, ...FIELD_WORK };

/** A value as a query or a form carries it. */
export const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

/** Calls a route with one flat input, as its schema reads it, and gives `{status, headers, body}`. */
function callRoute(person, route, input = {}) {
  const [method, pattern] = route.split(' ');
  const rest = { ...input };
  const path = pattern.replace(/:(\w+)/g, (_, name) => {
    delete rest[name];
    return encodeURIComponent(String(asText(input[name])).toWellFormed());
  });
  if (method !== 'GET' && !('file' in rest)) return person.attempt[method.toLowerCase()](path, rest);

  const { file, ...fields } = rest;
  const texts = Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, asText(value)]));
  return method === 'GET' ? person.attempt.get(path, texts) : person.attempt.upload(path, { ...texts, file });
}

/**
 * Every example, as `{route, prepare(scene)}`. A prepared call is good for one use: `send()` makes it, by default with
 * its `input`, `whole` adds the optional inputs, and `finish(reply)` waits for what it left running.
 */
export const EXAMPLES = Object.entries(TABLE).flatMap(([route, examples]) =>
  [examples].flat().map((example) => ({
    route,
    async prepare(scene) {
      const [person, input = {}, optional, wait] = await example(scene);
      return {
        person,
        input,
        whole: { ...input, ...optional },
        send: (sent = input, sender = person) => callRoute(sender, route, sent),
        finish: async (reply) => wait?.(reply.body),
      };
    },
  })),
);

/** A `wrap` for a test server that is asked more than a person may ask: it starts each rate limit afresh in time. */
export function withoutRateLimits(first, services) {
  let [app, served] = [first, 0];
  return (request, response) => {
    if ((served += 1) % 290 === 0) app = createApp(services);
    app(request, response);
  };
}
