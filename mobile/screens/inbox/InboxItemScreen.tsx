import type { Approval, InboxItem } from '@owner-dashboard/shared';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { abridge } from '../../components/abridge';
import { Card } from '../../components/Card';
import { Stars } from '../../components/figures/Stars';
import { TintedIcon, type IconName } from '../../components/Icon';
import { Page, Scroller } from '../../components/Page';
import { Text } from '../../components/Text';
import { useConnection } from '../../context/ConnectionContext';
import { useLocale, useText } from '../../context/LocaleContext';
import { useLiveResource } from '../../hooks/useLiveResource';
import { inboxText } from '../../i18n/inbox';
import type { ScreenProps } from '../../navigators/routes';
import { space, type Accent } from '../../theme';
import { CashDrawer } from './CashDrawer';
import { HandleForm } from './HandleForm';
import { useInbox } from './InboxContext';
import { itemPath, raisedAt, withProgress } from './items';
import { Unloaded } from './Unloaded';

const LONGEST_LARGE_TITLE = 100;

const APPROVAL_LOOKS: Record<Approval, { icon: IconName; accent: Accent }> = {
  pending: { icon: 'desktop-outline', accent: 'orange' },
  approved: { icon: 'checkmark-circle-outline', accent: 'green' },
  declined: { icon: 'close-circle-outline', accent: 'red' },
};

export function InboxItemScreen({ route }: ScreenProps<'InboxItem'>): ReactElement {
  const { id } = route.params;
  const text = useText(inboxText);
  const { format } = useLocale();
  const { request } = useConnection();
  const { known, remember } = useInbox();
  const resource = useLiveResource<InboxItem>(itemPath(id), {}, { cache: false });
  const fetched = resource.data;

  // Each poll brings the item anew, so a mark that was lost is sent again.
  useEffect(() => {
    if (!fetched) return;
    if (fetched.read) return remember(fetched);
    void request({ method: 'POST', path: `${itemPath(fetched.id)}/read` }).then(({ ok }) =>
      remember({ ...fetched, read: ok }),
    );
  }, [fetched, remember, request]);

  const item = fetched ? withProgress(fetched, known[id]) : known[id];
  if (!item) {
    return (
      <Page title={text.title}>
        <Unloaded resource={resource} />
      </Page>
    );
  }

  const { approval, body, review } = item;
  return (
    <Page title={text.kinds[item.kind]}>
      <Scroller>
        <View>
          <Text role="heading" variant={item.title.length > LONGEST_LARGE_TITLE ? 'strong' : 'title'}>
            {item.title}
          </Text>
          {!!item.branchName && <Text variant="strong">{abridge(item.branchName, 'line')}</Text>}
          <Text ink="secondary">{raisedAt(item, format, 'dddd D MMMM')}</Text>
        </View>
        {item.dayClose && <CashDrawer dayClose={item.dayClose} />}
        {review && (
          <Card>
            <View style={styles.rating}>
              <Stars count={review.stars} />
              <Text ink="secondary" style={styles.channel}>
                {abridge(review.channel, 'headline')}
              </Text>
            </View>
            {!!review.text && (
              <Text selectable align="asWritten">
                {review.text}
              </Text>
            )}
          </Card>
        )}
        {!!body && body !== review?.text && (
          <Card>
            <Text selectable align="asWritten">
              {body}
            </Text>
          </Card>
        )}
        {approval && (
          <Standing
            {...APPROVAL_LOOKS[approval]}
            title={text.approval[approval]}
            detail={approval === 'pending' && item.status === 'open' ? text.approvalHint : null}
          />
        )}
        {item.status === 'handled' ? (
          <Standing
            icon="checkmark-done-outline"
            accent="green"
            title={text.status.handled}
            detail={item.handledReason}
          />
        ) : (
          <HandleForm item={item} reachable={!resource.problem} onRetry={() => void resource.refresh()} />
        )}
      </Scroller>
    </Page>
  );
}

interface StandingProps {
  icon: IconName;
  accent: Accent;
  title: string;
  detail: string | null;
}

function Standing({ icon, accent, title, detail }: StandingProps): ReactElement {
  return (
    <Card role="status" style={styles.standing}>
      <TintedIcon name={icon} accent={accent} size={40} />
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        {!!detail && <Text ink="secondary">{detail}</Text>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.gap },
  channel: { flexShrink: 1 },
  standing: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  words: { flex: 1 },
});
