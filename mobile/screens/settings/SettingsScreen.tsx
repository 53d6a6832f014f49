import { LANGUAGES } from '@owner-dashboard/shared';
import { useState, type ReactElement } from 'react';
import { Choice } from '../../components/Choice';
import { ListCard } from '../../components/Card';
import { Page, Scroller } from '../../components/Page';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useConnection } from '../../context/ConnectionContext';
import { useLocale, useText } from '../../context/LocaleContext';
import { LANGUAGE_NAMES, settingsText } from '../../i18n/settings';
import { DisconnectButton } from '../connect/DisconnectButton';
import { SettingRow } from './SettingRow';
import { VoiceSetting } from './VoiceSetting';

export function SettingsScreen(): ReactElement {
  const text = useText(settingsText);
  const { serverName, host, deviceName } = useConnection();
  return (
    <Page title={text.title}>
      <Scroller>
        <Text role="heading" variant="heading">
          {text.connection}
        </Text>
        <ListCard>
          <SettingRow icon="server-outline" label={text.server} value={serverName} address={host} />
          <SettingRow icon="phone-portrait-outline" label={text.device} value={deviceName} />
        </ListCard>
        <Text role="heading" variant="heading">
          {text.preferences}
        </Text>
        <ListCard>
          <LanguageSetting />
          <VoiceSetting />
        </ListCard>
        <DisconnectButton />
      </Scroller>
    </Page>
  );
}

function LanguageSetting(): ReactElement {
  const text = useText(settingsText);
  const { language, setLanguage } = useLocale();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon="language-outline"
        label={text.language}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={text.language} onClose={() => setOpen(false)}>
        {LANGUAGES.map((each) => (
          <Choice
            key={each}
            label={LANGUAGE_NAMES[each]}
            chosen={each === language}
            onPress={() => {
              setOpen(false);
              setLanguage(each);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
