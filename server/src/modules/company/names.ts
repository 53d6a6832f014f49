import type { Language } from '@owner-dashboard/shared';

/** The form in which two names are the same name: case, outer and doubled spaces do not count. */
export function foldName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function nameIn(language: Language, named: { name: string; name_ar: string | null }): string {
  return (language === 'ar' && named.name_ar) || named.name;
}
