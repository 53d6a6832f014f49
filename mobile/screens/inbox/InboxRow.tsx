import type { InboxItem } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { abridge } from '../../components/abridge';
import { useTextScale } from '../../components/figures/FigureText';
import { TintedIcon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useLocale, useText } from '../../context/LocaleContext';
import { inboxText } from '../../i18n/inbox';
import { cardSurface, palette, radius, space } from '../../theme';
import { KIND_LOOKS, raisedAt } from './items';

const BADGES = {
  unread: { ink: 'onSolid', backgroundColor: palette.brandStrong },
  open: { ink: 'brandInk', backgroundColor: palette.brandTint },
  handled: { ink: 'secondary', backgroundColor: palette.divider },
} as const;

export function InboxRow({ item, onPress }: { item: InboxItem; onPress: () => void }): ReactElement {
  const text = useText(inboxText);
  const { format } = useLocale();
  const status = item.status === 'open' && !item.read ? 'unread' : item.status;
  const { ink, backgroundColor } = BADGES[status];
  // Beside large text, the badge would leave the title a word to a line.
  const stacked = useTextScale() > 1.3;
  const badge = (
    <View style={[styles.badge, stacked && styles.below, { backgroundColor }]}>
      <Text variant="caption" ink={ink}>
        {text.status[status]}
      </Text>
    </View>
  );
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <TintedIcon {...KIND_LOOKS[item.kind]} size={40} />
      <View style={styles.words}>
        <Text variant={item.status === 'open' ? 'strong' : 'body'} numberOfLines={2} style={styles.title}>
          {item.title}
        </Text>
        <Text variant="caption" ink="secondary">
          {abridge(format.phrases(text.kinds[item.kind], item.branchName), 'line')}
        </Text>
        <Text variant="caption" ink="secondary">
          {raisedAt(item, format, 'ddd D MMM')}
        </Text>
        {stacked && badge}
      </View>
      {!stacked && badge}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { ...cardSurface, flexDirection: 'row', alignItems: 'center', gap: space.gap, padding: space.gap },
  words: { flex: 1 },
  // An English title in the Arabic app must lose its end, not the start of its last line.
  title: { writingDirection: 'auto' },
  below: { alignSelf: 'flex-start', marginTop: space.xs },
  badge: { borderRadius: radius.round, paddingHorizontal: space.sm, paddingVertical: 2 },
});
