import { useState, type ReactElement } from 'react';
import { Choice } from '../../components/Choice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLocale, useText } from '../../context/LocaleContext';
import { settingsText } from '../../i18n/settings';
import { chooseVoice, chosenVoice, voicesOf, type Voice } from '../../services/device/speech';
import { useReadAloud } from '../assistant/useReadAloud';
import { SettingRow } from './SettingRow';

/** The voice for the app's language. Choosing one plays a sample of it. */
export function VoiceSetting(): ReactElement {
  const text = useText(settingsText);
  const { language } = useLocale();
  const readAloud = useReadAloud();
  const [open, setOpen] = useState(false);
  const voices = voicesOf(readAloud.voices, language);
  const chosen = chosenVoice(voices, language);

  function nameOf(voice: Voice | undefined): string {
    if (!voice) return text.automatic;
    // Android names its voices by code, such as `en-gb-x-gba-local`.
    const name = voice.name.endsWith('-local') ? text.numberedVoice(voices.indexOf(voice) + 1) : voice.name;
    return `${name} (${voice.locale})`;
  }

  function choose(voice: Voice | undefined): void {
    chooseVoice(language, voice);
    readAloud.read('sample', text.sample, language);
  }

  function close(): void {
    readAloud.stop();
    setOpen(false);
  }

  return (
    <>
      <SettingRow
        icon="volume-medium-outline"
        label={text.voice}
        value={voices.length > 0 ? nameOf(chosen) : text.noVoice}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={text.voice} onClose={close}>
        {voices.length === 0 ? (
          <Text ink="secondary">{text.noVoiceHint}</Text>
        ) : (
          [undefined, ...voices].map((voice) => (
            <Choice
              key={voice?.id ?? 'automatic'}
              label={nameOf(voice)}
              chosen={voice === chosen}
              onPress={() => choose(voice)}
            />
          ))
        )}
      </Sheet>
    </>
  );
}
