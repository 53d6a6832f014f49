import type { Language } from '@owner-dashboard/shared';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { deviceLocale } from './locale';

/** Before this API level, Android ignores the demand to stay on the device. */
const FIRST_ON_DEVICE_ANDROID = 33;

export type ListeningProblem = 'denied' | 'unheard';

interface Listener {
  onWords: (soFar: string) => void;
  /** Called once, unless the listening was cancelled. */
  onEnd: (outcome: { words: string } | { problem: ListeningProblem }) => void;
}

export interface Listening {
  /** Stops recording, and lets the last words be recognised. */
  finish: () => void;
  cancel: () => void;
}

/** The locale in which this phone can transcribe a language without the network, if there is one. */
export async function onDeviceLocale(language: Language): Promise<string | null> {
  if (Platform.OS === 'android' && Platform.Version < FIRST_ON_DEVICE_ANDROID) return null;
  if (!recogniser.supportsOnDeviceRecognition()) return null;
  const supported = await recogniser.getSupportedLocales({}).catch(() => null);
  const installed = supported?.installedLocales.filter((tag) => tag.split('-')[0] === language) ?? [];
  const { tag } = deviceLocale();
  if (installed.includes(tag)) return tag;
  // iOS vouches only for the phone's own locale, and silently uses the network for any that lacks a model.
  return Platform.OS === 'android' ? (installed[0] ?? null) : null;
}

export function listen(locale: string, { onWords, onEnd }: Listener): Listening {
  let stage: 'asking' | 'recording' | 'over' = 'asking';
  // A pause closes one phrase, and the next result starts afresh.
  let earlierPhrases = '';
  let words = '';
  const subscriptions: { remove: () => void }[] = [];
  const close = (): void => {
    stage = 'over';
    subscriptions.forEach((subscription) => subscription.remove());
  };
  const end = (problem: ListeningProblem): void => {
    close();
    onEnd(words ? { words } : { problem });
  };

  void recogniser.requestMicrophonePermissionsAsync().then(({ granted }) => {
    if (stage === 'over') return;
    if (!granted) return end('denied');
    stage = 'recording';
    subscriptions.push(
      recogniser.addListener('result', ({ results, isFinal }) => {
        const phrase = results[0]?.transcript.trim();
        if (!phrase) return;
        words = `${earlierPhrases} ${phrase}`.trim();
        if (isFinal) earlierPhrases = words;
        onWords(words);
      }),
      // Every error is followed by this event too.
      recogniser.addListener('end', () => end('unheard')),
    );
    recogniser.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      continuous: true,
    });
  });

  return {
    finish() {
      if (stage === 'recording') recogniser.stop();
      else if (stage === 'asking') end('unheard');
    },
    cancel() {
      const recording = stage === 'recording';
      close();
      if (recording) recogniser.abort();
    },
  };
}
