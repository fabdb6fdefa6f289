export const isLoopback = (hostname) => /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/.test(hostname);

/** Whether traffic to `address` is safe from eavesdroppers: over TLS, or never leaving the machine. */
export function isPrivateTransport(address) {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
}
