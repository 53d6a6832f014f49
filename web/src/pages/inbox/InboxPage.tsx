import type { OfficeInboxPage } from '@owner-dashboard/shared';
import { Stack, Tab, Tabs, TextField } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { DialogButton } from '../../components/DialogButton';
import { Empty } from '../../components/Empty';
import { optionsOf } from '../../components/form/inputs';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Section';
import { usePages } from '../../hooks/server';
import { ItemCard } from './ItemCard';
import { KINDS } from './kinds';
import { RaiseDialog } from './RaiseDialog';

const VIEWS = {
  All: {},
  'To approve': { approval: 'pending' },
  Open: { status: 'open' },
  Handled: { status: 'handled' },
};

export function InboxPage(): ReactElement {
  const [view, setView] = useState<keyof typeof VIEWS>('All');
  const [kind, setKind] = useState('');
  const query = usePages('/inbox', (page: OfficeInboxPage) => page.items, {
    params: { ...VIEWS[view], kind },
  });
  const empty =
    view === 'All' && !kind
      ? 'The inbox is empty. Raise an item, and owners will see it on their phones.'
      : 'No items match.';
  return (
    <Page
      title="Inbox"
      intro="What owners have been sent, and what they did about it. Money is approved here, never on a phone."
      action={
        <DialogButton variant="contained" dialog={<RaiseDialog />}>
          Raise an item
        </DialogButton>
      }
    >
      <Stack
        direction="row"
        sx={{ gap: 2, alignItems: 'center', justifyContent: 'space-between', flexWrap: 'wrap' }}
      >
        <Tabs
          value={view}
          variant="scrollable"
          onChange={(_event, chosen: keyof typeof VIEWS) => setView(chosen)}
        >
          {Object.keys(VIEWS).map((name) => (
            <Tab key={name} value={name} label={name} />
          ))}
        </Tabs>
        <TextField
          select
          label="Show"
          size="small"
          value={kind}
          onChange={({ target }) => setKind(target.value)}
          slotProps={{ select: { native: true }, inputLabel: { shrink: true } }}
          sx={{ width: 200 }}
        >
          {optionsOf([['', 'Every kind'], ...Object.entries(KINDS)])}
        </TextField>
      </Stack>
      <Loaded query={query}>
        {(items) =>
          items.length === 0 ? (
            <Empty>{empty}</Empty>
          ) : (
            items.map((item) => <ItemCard key={item.id} item={item} />)
          )
        }
      </Loaded>
    </Page>
  );
}
