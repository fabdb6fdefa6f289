import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';

async function readReply(response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
}

/**
 * Calls the API over HTTP. `get`, `post`, `put`, `delete` and `upload` give the body and fail unless the answer is 200;
 * the same calls under `attempt` give `{status, headers, body}` whatever it is, and `attempt.send` takes a body as it is.
 */
export function createClient(url, token, transport = fetch) {
  async function send(method, path, body, headers) {
    const authorization = token && { Authorization: `Bearer ${token}` };
    return readReply(await transport(`${url}/api${path}`, { method, body, headers: { ...authorization, ...headers } }));
  }
  const json =
    (method) =>
    (path, body = {}) =>
      send(method, path, JSON.stringify(body), { 'Content-Type': 'application/json' });

  const attempt = {
    get(path, query = {}) {
      const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
      return send('GET', search.size > 0 ? `${path}?${search}` : path);
    },
    post: json('POST'),
    put: json('PUT'),
    delete: json('DELETE'),
    upload(path, { file, name = 'file.csv', ...fields }) {
      const form = new FormData();
      for (const [field, value] of Object.entries(fields)) if (value !== undefined) form.append(field, value);
      form.append('file', new Blob([file]), name);
      return send('POST', path, form);
    },
  };

  const expectingSuccess = ([name, call]) => [
    name,
    async (path, input) => {
      const { status, body } = await call(path, input);
      if (status !== 200) assert.fail(`${name} ${path} answered ${status}: ${JSON.stringify(body)}`);
      return body;
    },
  ];
  return { token, attempt: { ...attempt, send }, ...Object.fromEntries(Object.entries(attempt).map(expectingSuccess)) };
}

/** Asserts that an `attempt` is refused with this status and error code, and gives the error. */
export async function assertRefused(attempted, status, code) {
  const reply = await attempted;
  assert.deepEqual({ status: reply.status, code: reply.body.error?.code }, { status, code });
  return reply.body.error;
}

export const codeIn = (message) => /\b\d{8}\b/.exec(message.text)[0];

export function newProofKey() {
  const codeVerifier = randomBytes(32).toString('base64url');
  return { codeVerifier, codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url') };
}
