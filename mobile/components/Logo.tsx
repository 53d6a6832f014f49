import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useGate } from '../context/GateContext';
import { palette } from '../theme';

/** The company's logo, or the app's own mark until it has one. */
export function Logo({ size }: { size: number }): ReactElement {
  const { logo } = useGate();
  const box = { width: size, height: size, borderRadius: size / 4 };
  // Any other kind of address would have the phone call a host that is not the company's server.
  if (logo?.startsWith('data:image/')) {
    return (
      <Image
        aria-hidden
        testID="company-logo"
        source={{ uri: logo }}
        resizeMode="contain"
        fadeDuration={0}
        style={box}
      />
    );
  }
  return (
    <View aria-hidden style={[styles.mark, box]}>
      <Ionicons name="restaurant" size={size * 0.55} color={palette.onSolid} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.brand },
});
