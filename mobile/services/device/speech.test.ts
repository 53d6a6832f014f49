import * as Speech from 'expo-speech';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { chooseVoice, localVoices, speak } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), getAvailableVoicesAsync: jest.fn() }));
jest.mock('./preferences', () => {
  const stored = new Map();
  return {
    preferences: {
      read: (name) => stored.get(name) ?? null,
      write: (name, value) => stored.set(name, value),
    },
  };
});

const ANDROID_LIMIT = 4000;
const voices = [
  { id: 'ar-xa-x-arc-local', name: 'First', locale: 'ar' },
  { id: 'ar-xa-x-ard-local', name: 'Second', locale: 'ar-SA' },
];
const lastOptions = () => Speech.speak.mock.lastCall[1];

function readToEnd(text) {
  Speech.speak.mockClear();
  const onEnd = jest.fn();
  speak({ text, language: 'ar', voices, onEnd });
  while (onEnd.mock.calls.length === 0) lastOptions().onDone();
  expect(onEnd.mock.calls).toEqual([['done']]);
  return Speech.speak.mock.calls.map(([part]) => part);
}

beforeEach(() => {
  jest.clearAllMocks();
  chooseVoice('ar', undefined);
});

test('offers only voices that are known to work without the network', async () => {
  const ids = ['en-gb-x-gba-local', 'en-gb-x-gba-network', 'en-us-language'];
  Speech.getAvailableVoicesAsync.mockResolvedValue(
    ids.map((identifier) => ({ identifier, language: 'en-GB' })),
  );
  expect((await localVoices()).map(({ id }) => id)).toEqual(Platform.OS === 'ios' ? ids : [ids[0]]);
});

test('reads any long text whole, in parts that Android accepts', () => {
  const piece = fc.tuple(fc.constantFrom('الطعام بارد ', 'cold\n', '😠', 'x'), fc.nat(3000));
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 4 }), (pieces) => {
      const text = pieces.map(([word, times]) => word.repeat(times)).join('');
      const parts = readToEnd(text);
      expect(parts.join('')).toBe(text);
      expect(parts.filter((part) => part.length > ANDROID_LIMIT || !part.isWellFormed())).toEqual([]);
    }),
    { seed: 6, numRuns: 40 },
  );
});

test('parts end between words', () => {
  const parts = readToEnd('overcooked '.repeat(500));
  expect(parts.length).toBeGreaterThan(1);
  expect(new Set(parts.flatMap((part) => part.trim().split(' ')))).toEqual(new Set(['overcooked']));
});

test("uses the owner's voice while it is installed, and otherwise a local one", () => {
  chooseVoice('ar', voices[1]);
  readToEnd('مرحبا');
  expect(lastOptions()).toMatchObject({ language: 'ar', voice: 'ar-xa-x-ard-local' });
  chooseVoice('ar', { id: 'removed' });
  readToEnd('مرحبا');
  expect(lastOptions().voice).toBe(Platform.OS === 'ios' ? undefined : 'ar-xa-x-arc-local');
});

test('a review in the other language is read by a voice of that language', () => {
  const text = 'فرع لوسيل: The rice was cold, 2 times. 15 ريالًا';
  const onEnd = jest.fn();
  speak({ text, language: 'ar', voices: [...voices, { id: 'en-gb-x-gba-local', locale: 'en-GB' }], onEnd });
  while (onEnd.mock.calls.length === 0) lastOptions().onDone();
  expect(Speech.speak.mock.calls.map(([words, { language }]) => [language, words])).toEqual([
    ['ar', 'فرع لوسيل: '],
    ['en', 'The rice was cold, 2 times'],
    ['ar', '. 15 ريالًا'],
  ]);
});

test('says nothing when the language has no local voice', () => {
  const onEnd = jest.fn();
  speak({ text: 'QAR 100.00', language: 'en', voices, onEnd });
  expect(Speech.speak).not.toHaveBeenCalled();
  expect(onEnd).toHaveBeenCalledWith('no_voice');
});

test('a stopped reading does not go on to its next part', () => {
  const onEnd = jest.fn();
  speak({ text: 'word '.repeat(1000), language: 'ar', voices, onEnd })();
  lastOptions().onDone();
  expect(Speech.stop).toHaveBeenCalledTimes(1);
  expect(Speech.speak).toHaveBeenCalledTimes(1);
  expect(onEnd).not.toHaveBeenCalled();
});
