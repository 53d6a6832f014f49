import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../context/LocaleContext';
import { commonText } from '../i18n/common';
import { space } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The top of a sheet or a modal. */
export function ClosableHeader({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="figure" style={styles.title}>
        {title}
      </Text>
      <IconButton name="close" size={24} label={useText(commonText).close} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.gutter,
    paddingEnd: space.sm,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
});
