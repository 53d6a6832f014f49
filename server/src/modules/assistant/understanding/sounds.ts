import { distance } from 'fastest-levenshtein';
import { LRUCache } from 'lru-cache';
import { SOUNDS } from '../vocabulary/places';
import { isArabic } from './words';

/** Evens out the ways in which one Arabic name is spelled in Latin letters: Wakrah, Wakra, Waqra. */
const evened = (word: string): string =>
  word
    .replace(/ou|oo/g, 'u')
    .replace(/ee|y/g, 'i')
    .replace(/q/g, 'k')
    .replace(/(.)\1/g, '$1')
    .replace(/ah$/, 'a');

const consonants = (word: string): string => word.replace(/[aeiou]/g, '');

const SOUND = new RegExp(`${Object.keys(SOUNDS).join('|')}|.`, 'g');
const LONGEST_NAME_WORD = 16;

// Short vowels go unwritten in Arabic, but a written one must be in its place: الوكير is not Wakrah.
const inArabic = new LRUCache<string, RegExp>({
  max: 5000,
  memoMethod(latin) {
    const sounds = latin.replace(/(.)\1/g, '$1').replace(/ah$/, 'a').match(SOUND) ?? [];
    const start = /^[aeiou]/.test(latin) ? '[اع]' : '';
    const end = /(ah?|e)$/.test(latin) ? '[هي]?' : '';
    return new RegExp(`^(?:ال)?${start}${sounds.map((sound) => SOUNDS[sound]).join('')}${end}$`);
  },
});

/** Whether two words are the same name as it is said, in either script. */
export function soundsAlike(a: string, b: string): boolean {
  if (isArabic(a) && isArabic(b)) return false;
  if (isArabic(a) || isArabic(b)) {
    const [latin, arabic] = isArabic(a) ? [b, a] : [a, b];
    if (latin.length > LONGEST_NAME_WORD || !/^[a-z]{3,}$/.test(latin)) return false;
    return inArabic.memo(latin).test(arabic);
  }
  if (a[0] !== b[0] || /\d/.test(a + b)) return false;
  const [first, second] = [evened(a), evened(b)];
  return (
    first === second ||
    (b.length >= 6 && consonants(first) === consonants(second) && distance(first, second) <= 2)
  );
}
