import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { abridge } from '../abridge';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { keepAmountsWhole } from './amounts';

/** What an owner should know to read a page's figures rightly. */
export function Notes({ notes = [] }: { notes?: string[] }): ReactElement[] {
  return notes.map((note) => (
    <View key={note} style={styles.note}>
      <Icon name="information-circle-outline" size={18} ink="secondary" />
      <Text ink="secondary" style={styles.words}>
        {keepAmountsWhole(abridge(note, 'sentence'))}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: space.sm }, words: { flex: 1 } });
