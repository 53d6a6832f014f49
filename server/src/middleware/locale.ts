import { createFormat, localeTag, parseLocaleTag, type Format, type Locale } from '@owner-dashboard/shared';
import type { Request } from 'express';

const formats = new Map<string, Format>();

/** One Format for each locale, so that its string tables are built once. */
export function formatFor(locale: Locale): Format {
  const tag = localeTag(locale);
  const format = formats.get(tag) ?? createFormat(parseLocaleTag(tag));
  formats.set(tag, format);
  return format;
}

/** How to write to the caller, from its `Accept-Language`. */
export function formatOf(request: Request): Format {
  const preferred = request.acceptsLanguages().find((tag) => /^(en|ar)\b/i.test(tag));
  return formatFor(parseLocaleTag(preferred ?? 'en'));
}

/** Head Office, tills and the command line are written to in English. */
export const ENGLISH: Format = formatFor({ language: 'en', arabicDigits: false });
