import type { Request, RequestHandler } from 'express';
import { Refusal } from '@/refusal';

/** The client's network address: behind the company's proxy, the one that the proxy saw. */
export const addressOf = (request: Request): string => (request.ip ?? '').replace(/^::ffff:(?=\d+\.)/, '');

/** Behind a proxy, only that proxy can vouch that a request arrived over HTTPS. */
export const httpsOnly: RequestHandler = (request, _response, next) => {
  if (request.secure) return next();
  throw new Refusal(
    403,
    'https_only',
    'Use HTTPS. The proxy must be a trusted one, and send "X-Forwarded-Proto: https".',
  );
};

/**
 * Refuses a browser request made by another site's page. The cookie's SameSite alone would still let in
 * a neighbouring host under the company's domain. Programs send neither header.
 */
export function sameOriginOnly(publicUrl: string): RequestHandler {
  const { origin: ours } = new URL(publicUrl);
  return (request, _response, next) => {
    const [site, origin] = [request.get('Sec-Fetch-Site'), request.get('Origin')];
    const allowed = site
      ? site === 'same-origin' || site === 'none'
      : !origin || origin === ours || origin === `https://${request.host}`;
    if (allowed) return next();
    throw new Refusal(403, 'cross_site', 'Head Office accepts requests only from its own page.');
  };
}
