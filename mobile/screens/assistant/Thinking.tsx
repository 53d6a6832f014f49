import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useText } from '../../context/LocaleContext';
import { assistantText } from '../../i18n/assistant';
import { space } from '../../theme';

const BEAT_MS = 600;

/** The company's logo, pulsing while an answer is on its way. */
export function Thinking(): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const [still, setStill] = useState(true);

  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setStill), []);
  useEffect(() => {
    if (still) return;
    const beats = [0.75, 1].map((toValue) =>
      Animated.timing(scale, { toValue, duration: BEAT_MS, useNativeDriver: Platform.OS !== 'web' }),
    );
    const pulse = Animated.loop(Animated.sequence(beats));
    pulse.start();
    return () => pulse.stop();
  }, [scale, still]);

  return (
    <View role="status" style={styles.thinking}>
      <Animated.View style={{ transform: [{ scale }] }}>
        <Logo size={36} />
      </Animated.View>
      <Text ink="secondary">{useText(assistantText).thinking}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  thinking: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
});
