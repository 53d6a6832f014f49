import type { TileChoice, TileSetup } from '@owner-dashboard/shared';
import Add from '@mui/icons-material/Add';
import ArrowDownward from '@mui/icons-material/ArrowDownward';
import ArrowUpward from '@mui/icons-material/ArrowUpward';
import Close from '@mui/icons-material/Close';
import VerticalAlignTop from '@mui/icons-material/VerticalAlignTop';
import { Box, Card, IconButton, List, ListItem, ListItemText } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Empty } from '../../components/Empty';
import { Failure } from '../../components/Failure';
import { Loaded } from '../../components/Loaded';
import { Page, Section } from '../../components/Section';
import { UserText } from '../../components/UserText';
import { useAction, useResource } from '../../hooks/server';
import { api } from '../../services/api';
import { CustomCards } from './CustomCards';

interface ListProps {
  title: string;
  tiles: TileChoice[];
  empty: string;
  actions(tile: TileChoice, index: number): ReactNode;
}

function TileList({ title, tiles, empty, actions }: ListProps): ReactElement {
  return (
    <Section title={title}>
      {tiles.length === 0 ? (
        <Empty>{empty}</Empty>
      ) : (
        <Card>
          <List dense disablePadding>
            {tiles.map((tile, index) => (
              <ListItem key={tile.id} divider>
                <ListItemText
                  primary={<UserText>{tile.title}</UserText>}
                  secondary={<UserText>{tile.question}</UserText>}
                />
                {actions(tile, index)}
              </ListItem>
            ))}
          </List>
        </Card>
      )}
    </Section>
  );
}

function Chooser({ tiles, available }: TileSetup): ReactElement {
  const save = useAction((ids: string[]) => api.put('/tiles', { tiles: ids }), 'tiles');
  const ids = save.isPending ? save.variables : tiles;
  const without = (id: string): string[] => ids.filter((each) => each !== id);
  const placed = (id: string, index: number): string[] => without(id).toSpliced(index, 0, id);
  const button = (label: string, Icon: typeof Add, result: string[], disabled = false): ReactElement => (
    <IconButton aria-label={label} title={label} disabled={disabled} onClick={() => save.mutate(result)}>
      <Icon fontSize="small" />
    </IconButton>
  );
  return (
    <>
      <Box sx={{ position: 'sticky', top: 8, zIndex: 1, '&:empty': { display: 'none' } }}>
        <Failure error={save.error} />
      </Box>
      <Box sx={{ display: 'grid', gap: 3, gridTemplateColumns: { lg: '3fr 2fr' } }}>
        <TileList
          title="On Home"
          tiles={ids.flatMap((id) => available.find((tile) => tile.id === id) ?? [])}
          empty="Phones show only the takings. Add a tile from the other list."
          actions={({ id, title }, index) => (
            <>
              {button(`Move ${title} to the top`, VerticalAlignTop, placed(id, 0), index === 0)}
              {button(`Move ${title} up`, ArrowUpward, placed(id, index - 1), index === 0)}
              {button(`Move ${title} down`, ArrowDownward, placed(id, index + 1), index === ids.length - 1)}
              {button(`Hide ${title}`, Close, without(id))}
            </>
          )}
        />
        <TileList
          title="Not shown"
          tiles={available.filter(({ id }) => !ids.includes(id))}
          empty="Every tile is on Home."
          actions={({ id, title }) => button(`Show ${title}`, Add, [...ids, id])}
        />
      </Box>
    </>
  );
}

export function TilesPage(): ReactElement {
  const query = useResource<TileSetup>('/tiles');
  return (
    <Page
      title="Tiles"
      intro="What owners see under the takings, in this order. Each change is saved at once, and reaches phones within 30 seconds."
    >
      <Loaded query={query}>{(setup) => <Chooser {...setup} />}</Loaded>
      <CustomCards />
    </Page>
  );
}
