import type { TilePage } from '@owner-dashboard/shared';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Change } from '../../components/figures/Change';
import { BothSides } from '../../components/figures/ComparisonLines';
import { listsOf } from '../../components/figures/lists';
import { Notes } from '../../components/figures/Notes';
import { RowList } from '../../components/figures/RowList';
import { TileSummary } from '../../components/figures/TileSummary';
import { NotLiveBanner } from '../../components/NotLiveBanner';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useFigures } from '../../context/FiguresContext';
import { useText } from '../../context/LocaleContext';
import { useLiveResource } from '../../hooks/useLiveResource';
import { figuresText } from '../../i18n/figures';
import { homeText } from '../../i18n/home';
import type { ScreenProps } from '../../navigators/routes';
import { space } from '../../theme';
import { NoFigures } from './NoFigures';
import { isNotFound } from './notFound';
import { RefreshScroller } from './RefreshScroller';
import { useFreshness } from './useFreshness';

const ROWS_SHOWN = 40;

function PageFigures({ page, dated }: { page: TilePage; dated: boolean }): ReactElement {
  const { detail, likeForLike } = page;
  return (
    <>
      <Card>
        <TileSummary tile={page} dated={dated} />
      </Card>
      {likeForLike && (
        <Card testID="like-for-like">
          <Text ink="secondary">{likeForLike.label}</Text>
          <Change variant="figure" percent={likeForLike.changePercent} label={likeForLike.changeLabel} />
          {detail.windows && <BothSides comparison={likeForLike} windows={detail.windows} />}
        </Card>
      )}
      <Notes notes={detail.notes} />
      {listsOf(page).map(({ title, rows }, index) => (
        <Fragment key={index}>
          {!!title && (
            <Text role="heading" variant="heading" style={styles.listTitle}>
              {title}
            </Text>
          )}
          <ListCard>
            <RowList rows={rows} limit={ROWS_SHOWN} />
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}

/** The page behind the hero and behind every tile, drawn from whatever parts the server sends. */
export function TileDetailScreen({ route }: ScreenProps<'TileDetail'>): ReactElement {
  const { tile } = route.params;
  const { scope, scopeName, period } = useFigures();
  const text = useText(homeText);
  const { takings } = useText(figuresText);
  const path = `/tiles/${encodeURIComponent(tile.id)}`;
  const resource = useLiveResource<TilePage>(path, { scope, period });
  const { data: page } = resource;
  const { dated, updated, showBanner } = useFreshness(resource);
  const takingsTitle = dated ? takings : text.takings[period];
  const title = tile.id === 'takings' ? takingsTitle : (page ?? tile).title;

  return (
    <Page title={title} subtitle={scopeName ?? text.allBranches}>
      {isNotFound(resource.problem) ? (
        <EmptyState icon="grid-outline" title={text.tileGone} hint={text.tileGoneHint} />
      ) : (
        <RefreshScroller refresh={resource.refresh}>
          {showBanner && <NotLiveBanner updated={updated} />}
          {page ? <PageFigures page={page} dated={dated} /> : <NoFigures resource={resource} tiles={false} />}
        </RefreshScroller>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ listTitle: { marginTop: space.sm } });
