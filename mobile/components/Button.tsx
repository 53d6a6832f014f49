import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, radius, space, type Ink } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  primary: { ink: 'onSolid', backgroundColor: palette.brandStrong },
  secondary: { ink: 'brandInk', backgroundColor: palette.brandTint },
  danger: { ink: 'onSolid', backgroundColor: palette.red },
  quiet: { ink: 'brandStrong', backgroundColor: 'transparent' },
} as const satisfies Record<string, { ink: Ink; backgroundColor: string }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
}: ButtonProps): ReactElement {
  const { ink, backgroundColor } = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      {busy ? <ActivityIndicator color={palette[ink]} /> : icon && <Icon name={icon} ink={ink} />}
      <Text variant="heading" ink={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
