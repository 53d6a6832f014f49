import type { InboxItem, InboxKind } from '@owner-dashboard/shared';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NotLiveBanner } from '../../components/NotLiveBanner';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useText } from '../../context/LocaleContext';
import { usePull } from '../../hooks/usePull';
import { inboxText } from '../../i18n/inbox';
import type { ScreenProps } from '../../navigators/routes';
import { space } from '../../theme';
import { useInbox } from './InboxContext';
import { InboxRow } from './InboxRow';
import { KindFilter } from './KindFilter';
import { Unloaded } from './Unloaded';
import { useInboxList } from './useInboxList';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { remember } = useInbox();
  const [kind, setKind] = useState<InboxKind>();
  const open = (item: InboxItem): void => {
    remember(item);
    navigation.navigate('InboxItem', { id: item.id });
  };
  return (
    <Page title={useText(inboxText).title}>
      <KindFilter kind={kind} onChange={setKind} />
      <Items key={kind ?? 'all'} kind={kind} onOpen={open} />
    </Page>
  );
}

function Items({
  kind,
  onOpen,
}: {
  kind: InboxKind | undefined;
  onOpen: (item: InboxItem) => void;
}): ReactElement {
  const text = useText(inboxText);
  const list = useInboxList(kind);
  const pull = usePull(list.refresh);
  if (!list.data) return <Unloaded resource={list} />;

  const older = (
    <View style={styles.older}>
      {list.paging === 'failed' && (
        <Text role="alert" ink="red" align="center">
          {text.olderNotLoaded}
        </Text>
      )}
      <Button
        kind="secondary"
        label={text.showOlder}
        busy={list.paging === 'loading'}
        onPress={() => void list.loadOlder()}
      />
    </View>
  );
  return (
    <FlatList
      data={list.data.items}
      renderItem={({ item }) => <InboxRow item={item} onPress={() => onOpen(item)} />}
      {...pull}
      ListHeaderComponent={list.live || list.loading ? null : <NotLiveBanner />}
      ListEmptyComponent={
        <EmptyState icon="checkmark-done-outline" title={text.empty} hint={text.emptyHint} />
      }
      ListFooterComponent={list.data.nextCursor ? older : null}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.xl },
  older: { gap: space.sm, paddingTop: space.xs },
});
