import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { cardSurface, palette, space } from '../theme';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.card, style]} />;
}

/** A card whose children are rows, with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, padding: space.md, gap: space.xs },
  list: { ...cardSurface, paddingHorizontal: space.md },
  divided: { borderTopWidth: 1, borderTopColor: palette.divider },
});
