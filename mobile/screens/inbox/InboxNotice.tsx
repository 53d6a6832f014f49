import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useText } from '../../context/LocaleContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { commonText } from '../../i18n/common';
import { inboxText } from '../../i18n/inbox';
import type { Routes } from '../../navigators/routes';
import { palette, radius, space } from '../../theme';
import { useInbox } from './InboxContext';

const SHOWN_MS = 8000;
/** Clear of the assistant's question field. */
const LIFT = 80;

/** Floats over the open screen when an item has arrived, for a few seconds or until the owner moves on. */
export function InboxNotice(): ReactElement | null {
  const { channel } = useInbox();
  const navigation = useNavigation<NavigationProp<Routes>>();
  const { bottom } = useSafeAreaInsets();
  const { notice } = useText(inboxText);
  const { close } = useText(commonText);
  const [shown, setShown] = useState(false);
  useAnnouncement(shown ? notice : null);

  useEffect(() => {
    void channel.register();
    return channel.onMessage(() => setShown(true));
  }, [channel]);

  useEffect(() => {
    if (!shown) return;
    const hide = (): void => setShown(false);
    const timer = setTimeout(hide, SHOWN_MS);
    const stopListening = navigation.addListener('state', hide);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [navigation, shown]);

  if (!shown) return null;
  const openInbox = (): void => {
    setShown(false);
    navigation.navigate('Inbox', undefined, { pop: true });
  };
  return (
    <View role="status" style={[styles.notice, { bottom: bottom + LIFT }]}>
      <Tappable onPress={openInbox} style={styles.message}>
        <Icon name="file-tray-outline" ink="onSolid" />
        <Text variant="strong" ink="onSolid" style={styles.words}>
          {notice}
        </Text>
      </Tappable>
      <IconButton name="close" ink="onSolid" label={close} onPress={() => setShown(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    start: space.gutter,
    end: space.gutter,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.button,
    backgroundColor: palette.text,
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.gap, paddingStart: space.gap },
  words: { flex: 1 },
});
