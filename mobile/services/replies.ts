import type { ErrorReply } from '@owner-dashboard/shared';

type Shape = Record<string, 'string' | 'number' | 'object'>;

const RESOLVED: Shape = { serverName: 'string', companyName: 'string', companyId: 'string' };

/** Enough of each reply to tell it from a Wi-Fi portal's or a proxy's JSON, which must not be stored or drawn. */
const SHAPES: [path: RegExp, shape: Shape][] = [
  [/^\/pair\/resolve$/, RESOLVED],
  [/^\/pair\/confirm$/, { ...RESOLVED, deviceId: 'string', companyKey: 'string' }],
  [/^\/auth\//, { token: 'string', ownerName: 'string' }],
  [/^\/company$/, { name: 'string', brands: 'object', branches: 'object' }],
  [/^\/dashboard$/, { takings: 'number', asOf: 'string', series: 'object', tiles: 'object' }],
  [/^\/tiles\//, { title: 'string', detail: 'object' }],
  [/^\/inbox$/, { items: 'object' }],
  [/^\/inbox\/[^/]+(\/handle)?$/, { id: 'string', status: 'string' }],
  [/^\/assistant\/ask$/, { id: 'string', text: 'string', cards: 'object' }],
];

function fits(body: unknown, shape: Shape): boolean {
  if (typeof body !== 'object' || body === null) return false;
  const fields = body as Record<string, unknown>;
  return Object.entries(shape).every(([name, type]) => typeof fields[name] === type && fields[name] !== null);
}

export function isOurReply(path: string, status: number, body: unknown): boolean {
  const shape = SHAPES.find(([pattern]) => pattern.test(path))?.[1];
  return shape ? fits(body, shape) : status === 204 || fits(body, {});
}

export const isOurRefusal = (body: unknown): body is ErrorReply =>
  fits(body, { error: 'string', message: 'string' }) ||
  // The contract gives these with no message, and the phone has its own words for them.
  (fits(body, { error: 'string' }) &&
    /^(expired|revoked|locked|otp_required|pin_required|wrong_pin|wrong_otp)$/.test(
      (body as ErrorReply).error,
    ));
