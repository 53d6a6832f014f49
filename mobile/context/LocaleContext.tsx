import { createFormat, LANGUAGES, type Format, type Language, type TextTable } from '@owner-dashboard/shared';
import { createContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Directed } from '../components/Directed';
import { useProvided } from '../hooks/useProvided';
import { deviceLocale, setSystemDirection } from '../services/device/locale';
import { preferences } from '../services/device/preferences';

interface LocaleState {
  language: Language;
  direction: 'ltr' | 'rtl';
  format: Format;
  setLanguage: (language: Language) => void;
}

const LocaleContext = createContext<LocaleState | null>(null);

function startingLanguage(): Language {
  const chosen = preferences.read('language');
  return LANGUAGES.find((language) => language === chosen) ?? deviceLocale().language;
}

export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const [language, setLanguage] = useState(startingLanguage);
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  const state = useMemo<LocaleState>(
    () => ({
      language,
      direction,
      format: createFormat({ language, arabicDigits: language === 'ar' && deviceLocale().arabicDigits }),
      setLanguage(chosen) {
        preferences.write('language', chosen);
        setLanguage(chosen);
      },
    }),
    [language, direction],
  );
  useEffect(() => setSystemDirection(direction), [direction]);

  return (
    <LocaleContext value={state}>
      <Directed direction={direction} lang={language} style={{ flex: 1 }}>
        {children}
      </Directed>
    </LocaleContext>
  );
}

export const useLocale = (): LocaleState => useProvided(LocaleContext);

export function useText<Strings>(table: TextTable<Strings>): Strings {
  return table(useLocale().format);
}
