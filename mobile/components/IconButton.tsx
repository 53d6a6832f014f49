import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type IconButtonProps = ComponentProps<typeof Icon> &
  Pick<ComponentProps<typeof Tappable>, 'onPress' | 'disabled'> & { label: string };

/** A control that shows an icon alone. Screen readers say its `label`. */
export function IconButton({ label, onPress, disabled, ...icon }: IconButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      <Icon {...icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
