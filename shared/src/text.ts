import type { Format } from './format';

/** One feature's strings, in the language of the Format it is given. */
export type TextTable<Strings> = (format: Format) => Strings;

/** Arabic is typed against English, so a missing or misshapen string fails the build. */
export function defineText<Strings>(
  english: TextTable<Strings>,
  arabic: TextTable<NoInfer<Strings>>,
): TextTable<Strings> {
  const built = new WeakMap<Format, Strings>();
  return (format) => {
    const strings = built.get(format) ?? (format.language === 'ar' ? arabic : english)(format);
    built.set(format, strings);
    return strings;
  };
}
