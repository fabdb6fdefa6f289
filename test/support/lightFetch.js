import http from 'node:http';

/** As much of `fetch` as the test client uses. The test runner tracks every promise, and `fetch` makes very many. */
export function lightFetch(url, { method, headers, body }) {
  if (body instanceof FormData) return fetch(url, { method, headers, body });
  const length = body !== undefined && { 'Content-Length': Buffer.byteLength(body) };

  return new Promise((resolve, reject) => {
    function receive(response) {
      const chunks = [];
      const reply = { status: response.statusCode, headers: new Headers(response.headers) };
      response.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      response.on('end', () => resolve({ ...reply, arrayBuffer: () => Buffer.concat(chunks) }));
    }
    const request = http.request(url, { method, headers: { ...headers, ...length } }, receive);
    request.on('error', reject).end(body);
  });
}
