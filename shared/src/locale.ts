export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Locale {
  language: Language;
  /** Arabic-Indic digits, which only some Arabic locales choose. */
  arabicDigits: boolean;
}

const ARABIC_DIGITS_TAG = 'ar-u-nu-arab';

/** The `Accept-Language` value that asks the server for text in this locale. */
export function localeTag({ language, arabicDigits }: Locale): string {
  return language === 'ar' && arabicDigits ? ARABIC_DIGITS_TAG : language;
}

export function parseLocaleTag(tag: string): Locale {
  const lowered = tag.toLowerCase();
  const language = /^ar\b/.test(lowered) ? 'ar' : 'en';
  return { language, arabicDigits: language === 'ar' && lowered.includes('-nu-arab') };
}

/** Arabic's plural forms. `zero` falls back to `other`. */
interface ArabicForms {
  zero?: string;
  one: string;
  two: string;
  /** 3–10 */
  few: string;
  /** 11–99 */
  many: string;
  other: string;
}

/** Picks the form for a whole number by CLDR's rule, since Hermes has no `Intl.PluralRules`. */
export function arabicPlural(count: number, forms: ArabicForms): string {
  const lastTwo = count % 100;
  if (count === 0) return forms.zero ?? forms.other;
  if (count === 1) return forms.one;
  if (count === 2) return forms.two;
  if (lastTwo >= 3 && lastTwo <= 10) return forms.few;
  return lastTwo >= 11 ? forms.many : forms.other;
}
