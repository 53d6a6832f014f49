import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SheetHost } from '../components/Sheet';
import { Veil } from '../components/Veil';
import { useGate } from '../context/GateContext';
import { ScreenContext } from '../context/ScreenContext';
import { isCovered, isSigningIn, showsFigures } from '../session/gate';
import { OwnSafeArea } from './OwnSafeArea';

/** Each screen hides itself, because iOS presents a modal outside the view that holds the stack. */
export function ScreenShell({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
  const { gate, inlineScreen } = useGate();
  const focused = useIsFocused();
  const screen = useMemo(() => ({ key: routeKey, focused }), [routeKey, focused]);
  const asksForPin = inlineScreen === routeKey && isSigningIn(gate) && !isCovered(gate);
  return (
    <Veil state={showsFigures(gate) || asksForPin ? 'shown' : 'hidden'}>
      <ScreenContext value={screen}>
        <OwnSafeArea>
          <SheetHost>{children}</SheetHost>
        </OwnSafeArea>
      </ScreenContext>
    </Veil>
  );
}
