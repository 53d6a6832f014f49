import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Logo } from '../../components/Logo';
import { Screen, Scroller } from '../../components/Page';
import { Text } from '../../components/Text';
import { space } from '../../theme';

/** On a short phone the logo and the keys shrink, so that the whole keypad is in view. */
export const useIsShort = (): boolean => useSafeAreaFrame().height < 700;

interface GatePageProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

/** The layout of every screen in front of the figures. */
export function GatePage({ title, hint, children }: GatePageProps): ReactElement {
  const short = useIsShort();
  return (
    <Screen>
      <Scroller contentContainerStyle={[styles.page, short && styles.short]}>
        <View style={styles.heading}>
          <Logo size={short ? 44 : 72} />
          <Text role="heading" variant={short ? 'figure' : 'title'} align="center" style={styles.title}>
            {title}
          </Text>
          {!!hint && (
            <Text ink="secondary" align="center">
              {hint}
            </Text>
          )}
        </View>
        {children}
      </Scroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    paddingTop: space.md,
    paddingBottom: space.md,
  },
  short: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.xs },
  heading: { alignItems: 'center' },
  title: { marginTop: space.sm },
});
