import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../context/LocaleContext';
import { accents, palette, radius, type Accent, type Ink } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Icons that point along the reading direction, and so turn round in Arabic. */
const DIRECTIONAL = /^(chevron|arrow)-(back|forward)|^send/;

/** Decoration only: the control around it carries the screen-reader label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  ink = 'text',
}: {
  name: IconName;
  size?: number;
  ink?: Ink;
}) {
  const mirrored = useLocale().direction === 'rtl' && DIRECTIONAL.test(name);
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[ink]} style={mirrored && styles.mirrored} />
  );
});

export function TintedIcon({
  name,
  accent,
  size = 30,
}: {
  name: IconName;
  accent: Accent;
  size?: number;
}): ReactElement {
  const { ink, tint } = accents[accent];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Ionicons name={name} size={Math.round(size * 0.56)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
