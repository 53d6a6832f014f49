import { createHash } from 'node:crypto';
import type { Language } from '@owner-dashboard/shared';

const LONGEST_KEY = 200;

/** The form in which two names are the same name: case, outer and doubled spaces do not count. */
export function foldName(name: string): string {
  const folded = name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
  // Folded names are index keys, and PostgreSQL limits a key's length.
  return folded.length <= LONGEST_KEY ? folded : createHash('sha256').update(folded).digest('hex');
}

export function nameIn(language: Language, named: { name: string; name_ar: string | null }): string {
  return (language === 'ar' && named.name_ar) || named.name;
}
