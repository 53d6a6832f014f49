import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../context/LocaleContext';
import { figuresText } from '../i18n/figures';
import { palette, radius, space } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** `updated` is when the figures were true, as it is to be shown: "14:02". */
export function NotLiveBanner({ updated }: { updated?: string }): ReactElement {
  const text = useText(figuresText);
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} ink="brandInk" />
      <Text variant="strong" ink="brandInk" style={styles.words}>
        {updated ? text.notLiveSince(updated) : text.notLive}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    backgroundColor: palette.brandTint,
  },
  words: { flex: 1 },
});
