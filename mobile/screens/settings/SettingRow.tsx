import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, TintedIcon, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space } from '../../theme';

interface SettingRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** A server's address, which reads left to right in Arabic too. */
  address?: string;
  onPress?: () => void;
}

export function SettingRow({ icon, label, value, address, onPress }: SettingRowProps): ReactElement {
  const content = (
    <>
      <TintedIcon name={icon} accent="orange" size={40} />
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        <Text ink="secondary">{value}</Text>
        {!!address && (
          <Text variant="caption" ink="secondary" style={styles.address}>
            {address}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" ink="secondary" />
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, paddingVertical: space.gap },
  words: { flex: 1 },
  address: { writingDirection: 'ltr' },
});
