import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { abridge } from './abridge';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { palette, radius, space } from '../theme';

interface ChoiceProps {
  label: string;
  hint?: string;
  /** The hint is a warning. */
  alert?: boolean;
  /** It belongs to the choice above it, as a branch does to its brand. */
  nested?: boolean;
  chosen: boolean;
  onPress: () => void;
}

/** One option in a sheet. */
export function Choice({ label, hint, alert, nested, chosen, onPress }: ChoiceProps): ReactElement {
  const ink = chosen ? 'brandInk' : 'text';
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.choice, nested && styles.nested, chosen && styles.chosen]}
    >
      <View style={styles.words}>
        <Text variant={nested ? 'body' : 'heading'} ink={ink}>
          {abridge(label, 'line')}
        </Text>
        {!!hint && (
          <Text variant="caption" ink={alert ? 'brandInk' : 'secondary'}>
            {hint}
          </Text>
        )}
      </View>
      {alert && !chosen && <Icon name="alert-circle-outline" ink="brandStrong" />}
      {chosen && <Icon name="checkmark" ink="brandInk" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  nested: { marginStart: space.md },
  chosen: { backgroundColor: palette.brandTint },
  words: { flex: 1 },
});
