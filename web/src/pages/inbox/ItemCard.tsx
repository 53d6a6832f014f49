import type { DayClose, InboxDecision, OfficeInboxItem } from '@owner-dashboard/shared';
import { Alert, Box, Card, Chip, Rating, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Facts } from '../../components/Facts';
import { Time } from '../../components/Time';
import { TimeChip } from '../../components/TimeChip';
import { UserText } from '../../components/UserText';
import { post } from '../../services/api';
import { format } from '../../services/format';
import { KINDS } from './kinds';

function Drawer({ float, expected, counted, difference, payments }: DayClose): ReactElement {
  const verdict =
    difference === 0
      ? 'Balanced'
      : `${format.money(Math.abs(difference))} ${difference < 0 ? 'short' : 'over'}`;
  const color = difference < 0 ? 'error.main' : difference > 0 ? 'info.main' : 'success.main';
  return (
    <Box
      sx={{
        display: 'grid',
        gap: 2,
        alignItems: 'start',
        gridTemplateColumns: 'repeat(auto-fit, minmax(280px, 1fr))',
      }}
    >
      <Facts
        facts={[
          ['Float', format.money(float)],
          ['Expected', format.money(expected)],
          ['Counted', format.money(counted)],
          ['Difference', <Box sx={{ color }}>{verdict}</Box>],
        ]}
      />
      <Facts facts={payments.map(({ method, amount }) => [method, format.money(amount)])} />
    </Box>
  );
}

function Content({ item }: { item: OfficeInboxItem }): ReactElement {
  return (
    <Stack spacing={1.5}>
      <div>
        <Typography variant="h3" component="h2">
          <UserText block>{item.title}</UserText>
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {KINDS[item.kind]} · <UserText>{item.branchName ?? 'Whole company'}</UserText> ·{' '}
          <Time at={item.createdAt} />
        </Typography>
      </div>
      {item.review && (
        <Stack direction="row" spacing={1}>
          <Rating readOnly value={item.review.stars} sx={{ color: 'primary.light' }} />
          <UserText>{item.review.channel}</UserText>
        </Stack>
      )}
      {item.review?.text && <UserText block>{item.review.text}</UserText>}
      {item.body && <UserText block>{item.body}</UserText>}
      {item.dayClose && <Drawer {...item.dayClose} />}
    </Stack>
  );
}

function Decision({ item }: { item: OfficeInboxItem }): ReactElement {
  if (item.approval === 'approved') return <TimeChip color="success" what="Approved" at={item.decidedAt} />;
  if (item.approval === 'declined') return <TimeChip color="error" what="Declined" at={item.decidedAt} />;
  const decide = (approval: InboxDecision['approval']) => (): Promise<void> =>
    post(`/inbox/${encodeURIComponent(item.id)}/decision`, { approval, revision: item.revision });
  const subject = (
    <>
      <Content item={item} />
      <Typography color="textSecondary" sx={{ mt: 2 }}>
        A decision is final, and owners will see it.
      </Typography>
    </>
  );
  return (
    <>
      <ConfirmButton label="Decline" question="Decline this?" send={decide('declined')}>
        {subject}
      </ConfirmButton>
      <ConfirmButton
        label="Approve"
        question="Approve this?"
        color="success"
        variant="contained"
        send={decide('approved')}
      >
        {subject}
      </ConfirmButton>
    </>
  );
}

export function ItemCard({ item }: { item: OfficeInboxItem }): ReactElement {
  return (
    <Card component="article" sx={{ p: 2.5 }}>
      <Stack spacing={1.5}>
        <Content item={item} />
        {item.status === 'handled' && (
          <Alert severity="success" role="note" slotProps={{ message: { sx: { flex: 1 } } }}>
            Handled by <UserText>{item.handledBy}</UserText>, <Time at={item.handledAt} />
            <UserText block>{item.handledReason}</UserText>
          </Alert>
        )}
        <Stack
          direction="row"
          sx={{ gap: 1, alignItems: 'center', flexWrap: 'wrap', '&:empty': { display: 'none' } }}
        >
          {item.status === 'open' && <Chip color="info" label="Open" />}
          {item.isMoney && <Chip label="Money" />}
          {item.approval === 'pending' && (
            <Chip color="warning" label="Waiting for approval" sx={{ mr: 'auto' }} />
          )}
          {item.approval && <Decision item={item} />}
        </Stack>
      </Stack>
    </Card>
  );
}
