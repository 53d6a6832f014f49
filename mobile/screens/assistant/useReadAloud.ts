import type { Language } from '@owner-dashboard/shared';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useConnection } from '../../context/ConnectionContext';
import { localVoices, speak, type Voice } from '../../services/device/speech';

export interface ReadAloud {
  voices: Voice[];
  /** What is being read, or what last could not be. */
  reading: { id: string; state: 'speaking' | 'failed' | 'no_voice' } | null;
  read: (id: string, text: string, language: Language) => void;
  stop: () => void;
}

/** One reading at a time. It stops when its screen closes, and whenever figures may not show. */
export function useReadAloud(): ReadAloud {
  const { active } = useConnection();
  const [voices, setVoices] = useState<Voice[]>([]);
  const [reading, setReading] = useState<ReadAloud['reading']>(null);
  const silence = useRef<() => void>(null);

  const stop = useCallback(() => {
    silence.current?.();
    silence.current = null;
    setReading(null);
  }, []);

  // Listed again on each return, since the owner may have been away installing a voice.
  useEffect(() => {
    if (active) void localVoices().then(setVoices);
    return stop;
  }, [active, stop]);

  function read(id: string, text: string, language: Language): void {
    stop();
    setReading({ id, state: 'speaking' });
    silence.current = speak({
      text,
      language,
      voices,
      onEnd: (outcome) => setReading(outcome === 'done' ? null : { id, state: outcome }),
    });
  }

  return { voices, reading, read, stop };
}
