import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { LiveResource } from '../../context/connection.types';
import { useText } from '../../context/LocaleContext';
import { commonText } from '../../i18n/common';
import { inboxText } from '../../i18n/inbox';
import { palette, space } from '../../theme';

/** Stands in for a list or an item that has not come yet, or could not. */
export function Unloaded({ resource }: { resource: LiveResource<unknown> }): ReactElement {
  const text = useText(inboxText);
  const { retry } = useText(commonText);
  const { loading, problem, refresh } = resource;
  if (loading)
    return <ActivityIndicator aria-label={text.loading} color={palette.brand} style={styles.wait} />;
  const hint = problem?.kind === 'refused' ? problem.reply.message : text.checkConnection;
  return (
    <EmptyState icon="cloud-offline-outline" title={text.notLoaded} hint={hint}>
      <Button kind="secondary" label={retry} onPress={() => void refresh()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ wait: { padding: space.xl } });
