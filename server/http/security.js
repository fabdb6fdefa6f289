import helmet from 'helmet';
import { Problem } from '../../domain/errors/index.js';

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // React Native for Web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
};

export const securityHeaders = () => helmet({ contentSecurityPolicy });

/** Refuses what reached an HTTPS deployment in the clear. A load balancer's health check carries no data, and passes. */
export function requireTls(publicUrl) {
  const expected = publicUrl.startsWith('https:');
  return (request, response, next) => {
    if (expected && !request.secure && request.path !== '/api/health') throw new Problem('tls_required');
    next();
  };
}
