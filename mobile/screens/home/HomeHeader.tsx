import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useLocale, useText } from '../../context/LocaleContext';
import { homeText } from '../../i18n/home';
import type { ScreenProps } from '../../navigators/routes';
import { cardSurface, palette, radius, space } from '../../theme';
import { AssistantOrb } from '../assistant/AssistantOrb';

const LARGEST_BADGE = 99;

interface HomeHeaderProps {
  greeting: string;
  ownerName: string;
  unread: number;
}

export const HomeHeader = memo(function HomeHeader({ greeting, ownerName, unread }: HomeHeaderProps) {
  const { navigate } = useNavigation<ScreenProps<'Home'>['navigation']>();
  const { format } = useLocale();
  const text = useText(homeText);
  return (
    <View style={styles.header}>
      <View style={styles.greeting}>
        <Text variant="label" ink="secondary" maxFontSizeMultiplier={1.4}>
          {greeting}
        </Text>
        <Text role="heading" variant="figure" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {ownerName}
        </Text>
      </View>
      <Tappable aria-label={text.settings} onPress={() => navigate('Settings')} style={styles.button}>
        <Icon name="settings-outline" size={22} />
      </Tappable>
      <Tappable aria-label={text.inbox(unread)} onPress={() => navigate('Inbox')} style={styles.button}>
        <Icon name="file-tray-outline" size={22} />
        {unread > 0 && (
          <View style={styles.badge}>
            <Text variant="caption" ink="onSolid" align="center" allowFontScaling={false}>
              {unread > LARGEST_BADGE ? `${format.number(LARGEST_BADGE)}+` : format.number(unread)}
            </Text>
          </View>
        )}
      </Tappable>
      <AssistantOrb onPress={() => navigate('Assistant')} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.gap },
  greeting: { flex: 1 },
  button: { ...cardSurface, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -3,
    end: -3,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.red,
  },
});
