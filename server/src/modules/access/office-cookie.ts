import type { CookieOptions, Request, Response } from 'express';
import { OFFICE_SESSION_LIFE_MS } from './office.service';

/** The prefix stops any other host under the company's domain from planting one. */
const NAME = '__Host-office';
const OPTIONS: CookieOptions = { httpOnly: true, secure: true, sameSite: 'strict', path: '/' };

export function officeTokenOf(request: Request): string {
  const token: unknown = request.cookies[NAME];
  return typeof token === 'string' ? token : '';
}

export const setOfficeCookie = (response: Response, token: string): Response =>
  response.cookie(NAME, token, { ...OPTIONS, maxAge: OFFICE_SESSION_LIFE_MS });

export const clearOfficeCookie = (response: Response): Response => response.clearCookie(NAME, OPTIONS);
