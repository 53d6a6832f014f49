import type { Language } from '@owner-dashboard/shared';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { preferences } from './preferences';

export interface Voice {
  id: string;
  name: string;
  /** Such as `ar-SA`. */
  locale: string;
}

/** Android says nothing at all past 4,000 UTF-16 units, so text is read in parts that end between words. */
const PART = /[\s\S]{1,1000}(?=\s|$)|[\s\S]{1,1000}/gu;

/** From a script's first letter to its last, with none of the other script's between. */
const PASSAGE_IN = {
  ar: /([\u0621-\u064A](?:[^A-Za-z]*[\u0621-\u0652])?)/,
  en: /([A-Za-z](?:[^\u0621-\u064A]*[A-Za-z])?)/,
};

/** A voice that works through a vendor's server would be sent the company's figures. */
function staysOnDevice(voice: Speech.Voice): boolean {
  if (Platform.OS === 'android') return voice.identifier.endsWith('-local');
  return Platform.OS === 'ios' || (voice as Speech.WebVoice).localService;
}

/** The voices that need no network. In a browser with no voices, this never settles. */
export async function localVoices(): Promise<Voice[]> {
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  return voices
    .filter(staysOnDevice)
    .map(({ identifier, name, language }) => ({ id: identifier, name, locale: language }))
    .sort((one, other) => one.id.localeCompare(other.id));
}

export const voicesOf = (voices: Voice[], language: Language): Voice[] =>
  voices.filter(({ locale }) => locale.split(/[-_]/)[0] === language);

/** The owner's choice for a language, while that voice is still installed. */
export function chosenVoice(voices: Voice[], language: Language): Voice | undefined {
  const id = preferences.read(`voice.${language}`);
  return voices.find((voice) => voice.id === id);
}

/** With no voice, the choice goes back to automatic. */
export function chooseVoice(language: Language, voice?: Voice): void {
  preferences.write(`voice.${language}`, voice?.id ?? '');
}

function voiceFor(voices: Voice[], language: Language): Voice | undefined {
  // Only on iOS is the system's own choice sure to be local.
  return chosenVoice(voices, language) ?? (Platform.OS === 'ios' ? undefined : voicesOf(voices, language)[0]);
}

/** A voice may skip a script that is not its own, so an Arabic review in an English answer gets an Arabic voice. */
function partsOf(text: string, language: Language, voices: Voice[]): { words: string; language: Language }[] {
  const other = language === 'ar' ? 'en' : 'ar';
  const passages = voicesOf(voices, other).length > 0 ? text.split(PASSAGE_IN[other]) : [text];
  return passages.flatMap((passage, index) =>
    (passage.match(PART) ?? []).map((words) => ({ words, language: index % 2 === 0 ? language : other })),
  );
}

interface Reading {
  text: string;
  language: Language;
  voices: Voice[];
  /** Not called for a reading that the caller stopped. */
  onEnd: (outcome: 'done' | 'failed' | 'no_voice') => void;
}

/** Reads the text to its end, and returns the way to stop it. */
export function speak({ text, language, voices, onEnd }: Reading): () => void {
  if (voicesOf(voices, language).length === 0) {
    onEnd('no_voice');
    return () => undefined;
  }
  const parts = partsOf(text, language, voices);
  let stopped = false;
  const end: Reading['onEnd'] = (outcome) => {
    if (!stopped) onEnd(outcome);
  };
  const sayNext = (): void => {
    const part = parts.shift();
    if (stopped || part === undefined) return end('done');
    Speech.speak(part.words, {
      // Android understands `ar`, but not `ar-SA`.
      language: part.language,
      voice: voiceFor(voices, part.language)?.id,
      onDone: sayNext,
      onStopped: () => end('done'),
      onError: () => end('failed'),
    });
  };
  sayNext();
  return () => {
    stopped = true;
    void Speech.stop();
  };
}
