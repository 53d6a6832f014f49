import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useConnection } from '../../context/ConnectionContext';
import type { LiveResource } from '../../context/connection.types';
import { useText } from '../../context/LocaleContext';
import { commonText } from '../../i18n/common';
import { homeText } from '../../i18n/home';
import { palette, radius, space } from '../../theme';

function Bone({ width, height }: { width: `${number}%`; height: number }): ReactElement {
  return <View style={[styles.bone, { width, height }]} />;
}

/** The shape of a screen of figures: a large card, then tiles or rows. */
function Skeleton({ tiles }: { tiles: boolean }): ReactElement {
  const text = useText(homeText);
  return (
    <View accessible role="progressbar" aria-label={text.loading} style={styles.skeleton}>
      <Card style={styles.whole}>
        <Bone width="40%" height={14} />
        <Bone width="75%" height={34} />
        <Bone width="60%" height={24} />
        <Bone width="100%" height={150} />
      </Card>
      {[1, 2, 3, 4].map((place) => (
        <Card key={place} style={tiles ? styles.half : styles.whole}>
          <Bone width="55%" height={14} />
          <Bone width="85%" height={tiles ? 44 : 8} />
        </Card>
      ))}
    </View>
  );
}

/** What stands in for figures that were never fetched: a skeleton while they load, then why they did not. */
export function NoFigures({
  resource,
  tiles,
}: {
  resource: LiveResource<unknown>;
  tiles: boolean;
}): ReactElement {
  const { online } = useConnection();
  const text = useText(homeText);
  const common = useText(commonText);
  const { loading, problem, refresh } = resource;
  if (loading) return <Skeleton tiles={tiles} />;
  const refusal = problem?.kind === 'refused' ? problem.reply.message : null;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={text.noFigures}
      hint={online ? (refusal ?? text.unreachable) : text.offline}
    >
      <Button kind="secondary" label={common.retry} onPress={() => void refresh()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  whole: { width: '100%', gap: space.gap },
  half: { flexGrow: 1, flexBasis: '45%', gap: space.gap },
  bone: { borderRadius: radius.button / 2, backgroundColor: palette.divider },
});
