import { createFormat, LANGUAGES, type Format, type Language, type TextTable } from '@owner-dashboard/shared';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, View } from 'react-native';
import { deviceLocale, setSystemDirection } from '../services/device/locale';
import { preferences } from '../services/device/preferences';

export interface LocaleState {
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

  // A browser takes its direction from an attribute, and a phone from a style.
  const root =
    Platform.OS === 'web'
      ? { dir: direction, lang: language, style: { flex: 1 } }
      : { style: { flex: 1, direction } as const };
  return (
    <LocaleContext value={state}>
      <View {...root}>{children}</View>
    </LocaleContext>
  );
}

export function useLocale(): LocaleState {
  const state = useContext(LocaleContext);
  if (!state) throw new Error('useLocale needs a LocaleProvider above it.');
  return state;
}

export function useText<Strings>(table: TextTable<Strings>): Strings {
  return table(useLocale().format);
}
