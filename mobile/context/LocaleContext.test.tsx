import { act, renderHook, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import Storage from 'expo-sqlite/kv-store';
import { I18nManager } from 'react-native';
import { LocaleProvider, useLocale } from './LocaleContext';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-sqlite/kv-store', () => {
  const stored = new Map();
  return {
    getItemSync: (name) => stored.get(name) ?? null,
    setItemSync: (name, value) => stored.set(name, value),
    clearSync: () => stored.clear(),
  };
});

function open(languageCodes, decimalSeparator = '.') {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode, decimalSeparator })));
  return renderHook(useLocale, { wrapper: LocaleProvider }).result;
}

beforeEach(() => Storage.clearSync());

test.each([
  [['en'], '.', 'QAR 1,250.50'],
  [['ar'], '.', '1,250.50 ر.ق'],
  [['ar'], '٫', '١٬٢٥٠٫٥٠ ر.ق'],
  [['fr', 'ar'], ',', '1,250.50 ر.ق'],
  [['fa'], '٫', 'QAR 1,250.50'],
])('a phone in %j with "%s" for decimals starts with %s', (languages, separator, amount) => {
  expect(open(languages, separator).current.format.money(1250.5)).toBe(amount);
});

test('a chosen language turns the layout at once, and outlasts a restart', () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  const locale = open(['en']);
  expect(screen.root).toHaveStyle({ direction: 'ltr' });
  act(() => locale.current.setLanguage('ar'));
  expect(screen.root).toHaveStyle({ direction: 'rtl' });
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  expect(open(['en']).current.language).toBe('ar');
});

test('on a full phone the language still changes', () => {
  jest.spyOn(Storage, 'setItemSync').mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
  const locale = open(['en']);
  act(() => locale.current.setLanguage('ar'));
  expect(locale.current.language).toBe('ar');
});
