import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReachableContext } from '../context/ReachableContext';

export interface VeilProps {
  /** `hidden` is neither drawn nor reachable. `inert` is drawn, but out of reach of touch and screen readers. */
  state: 'shown' | 'inert' | 'hidden';
  children: ReactNode;
}

/** Its children stay mounted and laid out, so they keep their scroll position and typed text. */
export function Veil({ state, children }: VeilProps): ReactElement {
  const shown = state === 'shown';
  const reachable = useContext(ReachableContext) && shown;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={!shown}
      importantForAccessibility={shown ? 'auto' : 'no-hide-descendants'}
      style={[styles.fill, !shown && styles.inert, state === 'hidden' && styles.hidden]}
    >
      <ReachableContext value={reachable}>{children}</ReachableContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
