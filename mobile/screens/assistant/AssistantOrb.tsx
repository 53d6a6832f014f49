import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useText } from '../../context/LocaleContext';
import { assistantText } from '../../i18n/assistant';
import { palette, radius, TOUCH_TARGET } from '../../theme';

export function AssistantOrb({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Tappable aria-label={useText(assistantText).title} onPress={onPress} style={styles.glow}>
      <LinearGradient
        colors={[palette.brand, palette.purple]}
        start={{ x: 0.1, y: 0.1 }}
        end={{ x: 0.9, y: 0.9 }}
        style={styles.orb}
      >
        <Icon name="sparkles" size={22} ink="onSolid" />
      </LinearGradient>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  glow: { borderRadius: radius.round, boxShadow: `0 0 14px ${palette.brand}99` },
  orb: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
