import type { Language } from '@owner-dashboard/shared';
import { getLocales } from 'expo-localization';
import { I18nManager, Platform } from 'react-native';

const ARABIC_DECIMAL_SEPARATOR = '٫';

interface DeviceLocale {
  /** The phone's own locale, such as `ar-QA`. */
  tag: string;
  /** The first of the phone's languages that the app speaks, or English. */
  language: Language;
  arabicDigits: boolean;
}

export function deviceLocale(): DeviceLocale {
  const locales = getLocales();
  const spoken = locales.find(({ languageCode }) => languageCode === 'ar' || languageCode === 'en');
  return {
    tag: locales[0].languageTag,
    language: spoken?.languageCode === 'ar' ? 'ar' : 'en',
    // The library does not name the numbering system, but this separator goes only with Arabic-Indic digits.
    arabicDigits: (spoken ?? locales[0]).decimalSeparator === ARABIC_DECIMAL_SEPARATOR,
  };
}

/** Turns the system's own parts round from the next launch. The app's layout turns at once, with no reload. */
export function setSystemDirection(direction: 'ltr' | 'rtl'): void {
  if (Platform.OS === 'web') return;
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
  // Otherwise `left` and `right` in styles would change their meaning at that launch.
  I18nManager.swapLeftAndRightInRTL(false);
}
