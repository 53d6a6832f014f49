import { useEffect, useRef, useState } from 'react';
import { useConnection } from '../../context/ConnectionContext';
import { useLocale } from '../../context/LocaleContext';
import {
  listen,
  onDeviceLocale,
  type Listening,
  type ListeningProblem,
} from '../../services/device/recognition';

interface Dictation {
  /** False unless this phone can transcribe the app's language by itself. */
  available: boolean;
  /** The words so far; null while not listening. */
  heard: string | null;
  problem: ListeningProblem | null;
  start: () => void;
  finish: () => void;
}

export function useDictation(onWords: (words: string) => void): Dictation {
  const { active } = useConnection();
  const { language } = useLocale();
  const [locale, setLocale] = useState<string | null>(null);
  const [heard, setHeard] = useState<string | null>(null);
  const [problem, setProblem] = useState<ListeningProblem | null>(null);
  const listening = useRef<Listening>(null);

  useEffect(() => {
    if (active) void onDeviceLocale(language).then(setLocale);
    return () => {
      listening.current?.cancel();
      listening.current = null;
      setHeard(null);
    };
  }, [active, language]);

  function start(): void {
    if (!locale || listening.current) return;
    setProblem(null);
    setHeard('');
    listening.current = listen(locale, {
      onWords: setHeard,
      onEnd(outcome) {
        listening.current = null;
        setHeard(null);
        if ('words' in outcome) onWords(outcome.words);
        else setProblem(outcome.problem);
      },
    });
  }

  return { available: locale !== null, heard, problem, start, finish: () => listening.current?.finish() };
}
