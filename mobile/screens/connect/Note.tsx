import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { palette, radius, space } from '../../theme';

export function Note({ children, wrong }: { children: string; wrong?: boolean }): ReactElement {
  const ink = wrong ? 'red' : 'brandInk';
  useAnnouncement(children);
  return (
    <View role="alert" style={[styles.note, wrong && styles.wrong]}>
      <Icon name={wrong ? 'alert-circle-outline' : 'information-circle-outline'} ink={ink} />
      <Text ink={ink} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.gap,
    borderRadius: radius.button,
    backgroundColor: palette.brandTint,
  },
  wrong: { backgroundColor: palette.redTint },
  text: { flex: 1 },
});
