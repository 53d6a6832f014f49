import { isArabic } from './words';

/** Both spellings of a doubled consonant are made, since the wrong one is a common slip. */
function englishForms(verb: string): string[] {
  const stem = verb.replace(/e$/, '');
  const endings = [stem, stem + stem.slice(-1)].flatMap((each) => [`${each}ed`, `${each}ing`]);
  return [verb, verb.replace(/(s|sh|ch)$/, '$1e') + 's', ...endings];
}

/** Present forms match only as written, because a joined ب makes them Gulf Arabic's future. */
function arabicForms(past: string): string[] {
  const stem = past.replace(/^ا/, '');
  const present = ['ي', 'ت', 'ن'].flatMap((person) =>
    ['', 'ه', 'ون', 'ونه', 'وا'].map((ending) => `=${person}${stem}${ending}`),
  );
  return [...['', 'ت', 'نا', 'وا', 'ناه', 'ته'].map((ending) => `=${past}${ending}`), ...present];
}

/** The regular forms of a verb, given as English's infinitive or Arabic's past. */
export const formsOf = (verb: string): string[] => (isArabic(verb) ? arabicForms : englishForms)(verb);

/** What an Arabic word may be without a joined owner ("its", "my") or the accusative's alif. */
export function withoutEnding(word: string): string[] {
  const stem = /^(\p{sc=Arabic}{3,}?)(ها|هم|كم|[يا]|(?<=.{4})[هك])$/u.exec(word)?.[1];
  return stem ? [stem, stem.replace(/ت$/, 'ه')] : [];
}
