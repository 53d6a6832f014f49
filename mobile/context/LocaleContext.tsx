import { createFormat, LANGUAGES, type Format, type Language, type TextTable } from '@owner-dashboard/shared';
import { createContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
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

const directionOf = (language: Language): LocaleState['direction'] => (language === 'ar' ? 'rtl' : 'ltr');

export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const [language, setLanguage] = useState(startingLanguage);
  const direction = directionOf(language);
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

/** Words and lays out its children in `language`, which need not be the app's. */
export function InLanguage({ language, style, children }: ViewProps & { language: Language }): ReactElement {
  const app = useLocale();
  const state = useMemo<LocaleState>(() => {
    const arabicDigits = language === 'ar' && app.format.arabicDigits;
    return {
      ...app,
      language,
      direction: directionOf(language),
      format: createFormat({ language, arabicDigits }),
    };
  }, [app, language]);
  return (
    <LocaleContext value={state}>
      <Directed direction={state.direction} lang={language} style={style}>
        {children}
      </Directed>
    </LocaleContext>
  );
}

export const useLocale = (): LocaleState => useProvided(LocaleContext);

export function useText<Strings>(table: TextTable<Strings>): Strings {
  return table(useLocale().format);
}
