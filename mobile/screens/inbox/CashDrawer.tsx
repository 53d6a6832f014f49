import type { DayClose } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { abridge } from '../../components/abridge';
import { ListCard } from '../../components/Card';
import { Pair } from '../../components/figures/Pair';
import { Text } from '../../components/Text';
import { useLocale, useText } from '../../context/LocaleContext';
import { inboxText } from '../../i18n/inbox';
import { space, type Ink } from '../../theme';

const VERDICT_INKS = { short: 'red', over: 'blue', balanced: 'green' } as const;

export function CashDrawer({ dayClose }: { dayClose: DayClose }): ReactElement {
  const { drawer } = useText(inboxText);
  const { float, expected, counted, difference, payments } = dayClose;
  const verdict = difference < 0 ? 'short' : difference > 0 ? 'over' : 'balanced';
  return (
    <>
      <ListCard>
        <Line label={drawer.float} amount={float} />
        <Line label={drawer.expected} amount={expected} />
        <Line label={drawer.counted} amount={counted} />
        <Line label={drawer[verdict]} amount={Math.abs(difference)} ink={VERDICT_INKS[verdict]} />
      </ListCard>
      {payments.length > 0 && (
        <>
          <Text role="heading" variant="heading">
            {drawer.payments}
          </Text>
          <ListCard>
            {payments.map(({ method, amount }, index) => (
              <Line key={index} label={method} amount={amount} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

/** With an `ink`, it is the drawer's bottom line. */
function Line({ label, amount, ink }: { label: string; amount: number; ink?: Ink }): ReactElement {
  const { format } = useLocale();
  return (
    <View accessible style={styles.line}>
      <Pair value={format.money(amount)} variant={ink ? 'figure' : 'strong'} ink={ink}>
        <Text variant={ink ? 'figure' : 'body'} ink={ink} style={styles.label}>
          {abridge(label, 'line')}
        </Text>
      </Pair>
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: space.gap }, label: { flex: 1 } });
