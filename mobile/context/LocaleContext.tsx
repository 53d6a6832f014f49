import { createFormat, type Format, type Language, type TextTable } from '@owner-dashboard/shared';
import { createContext, useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';

export interface LocaleState {
  language: Language;
  direction: 'ltr' | 'rtl';
  format: Format;
  setLanguage: (language: Language) => void;
}

const LocaleContext = createContext<LocaleState | null>(null);

export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const [language, setLanguage] = useState<Language>('en');
  const state = useMemo<LocaleState>(
    () => ({
      language,
      direction: language === 'ar' ? 'rtl' : 'ltr',
      format: createFormat({ language, arabicDigits: false }),
      setLanguage,
    }),
    [language],
  );
  return <LocaleContext value={state}>{children}</LocaleContext>;
}

export function useLocale(): LocaleState {
  const state = useContext(LocaleContext);
  if (!state) throw new Error('useLocale needs a LocaleProvider above it.');
  return state;
}

export function useText<Strings>(table: TextTable<Strings>): Strings {
  return table(useLocale().format);
}
