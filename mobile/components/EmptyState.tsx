import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { TintedIcon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** What to do next, such as a retry button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <TintedIcon name={icon} accent="orange" size={56} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {!!hint && (
        <Text ink="secondary" align="center">
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.sm, padding: space.xl },
});
