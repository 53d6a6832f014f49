import type { Dashboard, Tile } from '@owner-dashboard/shared';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { TileCard } from '../../components/figures/TileCard';
import { NotLiveBanner } from '../../components/NotLiveBanner';
import { Screen } from '../../components/Page';
import { Text } from '../../components/Text';
import { useConnection } from '../../context/ConnectionContext';
import { useFigures } from '../../context/FiguresContext';
import { useLocale, useText } from '../../context/LocaleContext';
import { useLiveResource } from '../../hooks/useLiveResource';
import { figuresText } from '../../i18n/figures';
import { homeText } from '../../i18n/home';
import type { ScreenProps } from '../../navigators/routes';
import { space } from '../../theme';
import { useInboxNotice } from '../inbox/useInboxNotice';
import { partOfDay, windowDates } from './companyTime';
import { Filters } from './Filters';
import { Hero } from './Hero';
import { HomeHeader } from './HomeHeader';
import { NoFigures } from './NoFigures';
import { isNotFound } from './notFound';
import { RefreshScroller } from './RefreshScroller';
import { useFreshness } from './useFreshness';

export function HomeScreen(props: ScreenProps<'Home'>): ReactElement {
  return (
    <Screen>
      <Home {...props} />
    </Screen>
  );
}

function Home({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { ownerName, company } = useConnection();
  const { scope, scopeName, period, chooseScope } = useFigures();
  const { format } = useLocale();
  const text = useText(homeText);
  const { notLive } = useText(figuresText);
  const resource = useLiveResource<Dashboard>('/dashboard', { scope, period }, { alwaysPoll: true });
  const { data: dashboard, live } = resource;
  const { now, dated, updated, showBanner } = useFreshness(resource);
  useInboxNotice(live ? dashboard : null);

  const scopeGone = isNotFound(resource.problem);
  useEffect(() => {
    if (scopeGone) chooseScope(null);
  }, [scopeGone, chooseScope]);
  // By Head Office, or by a change of language.
  const renamed = dashboard && scopeName !== null && dashboard.scope.label !== scopeName;
  useEffect(() => {
    if (renamed) chooseScope(dashboard.scope);
  }, [renamed, dashboard, chooseScope]);

  // The count belongs to no scope or period, so an older snapshot of another one must not turn it back.
  const unread = useRef<number | null>(null);
  if (dashboard && (live || unread.current === null)) unread.current = dashboard.unread;

  const utcOffset = (dashboard ?? company)?.utcOffset;
  const dates = dashboard && dated ? windowDates(format, dashboard.windows.current) : null;
  const title = dates ? text.takingsOn(dates) : text.takings[period];
  const liveStatus = dashboard?.receivedLabel ? null : text.live(updated);
  const staleStatus = showBanner ? null : notLive;

  const openTile = useCallback(
    (tile: Pick<Tile, 'id' | 'title'>) => navigation.navigate('TileDetail', { tile }),
    [navigation],
  );
  const openTakings = useCallback(() => openTile({ id: 'takings', title }), [openTile, title]);

  return (
    <RefreshScroller refresh={resource.refresh}>
      <HomeHeader
        greeting={utcOffset === undefined ? text.hello : text.greeting[partOfDay(now, utcOffset)]}
        ownerName={ownerName}
        unread={unread.current ?? 0}
      />
      <Filters scopeLabel={scopeName ?? text.allBranches} periodLabel={dates ?? text.periods[period]} />
      {showBanner && <NotLiveBanner updated={updated} />}
      {dashboard ? (
        <>
          <Hero
            dashboard={dashboard}
            title={title}
            status={live ? liveStatus : staleStatus}
            live={live}
            dated={dated}
            onOpen={openTakings}
          />
          {dashboard.tiles.length === 0 && <EmptyState icon="grid-outline" title={text.noTiles} />}
          {dashboard.tiles.length > 0 && dated && <Text variant="strong">{text.cardsAsOf(updated)}</Text>}
          <View style={styles.grid}>
            {dashboard.tiles.map((tile) => (
              <TileCard key={tile.id} {...tile} onOpen={openTile} />
            ))}
          </View>
        </>
      ) : (
        <NoFigures resource={resource} tiles />
      )}
    </RefreshScroller>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap } });
