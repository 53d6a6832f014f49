import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** `pinHttps` is off for this computer's own certificate, where it would bind every port of localhost. */
export const securityHeaders = (pinHttps: boolean): RequestHandler =>
  helmet({
    strictTransportSecurity: pinHttps && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // MUI and react-native-web both write their styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });

export const neverCached: RequestHandler = (request, response, next) => {
  response.set('Cache-Control', 'no-store');
  // Express answers 304 to "If-None-Match: *" even with ETags off.
  delete request.headers['if-none-match'];
  next();
};
