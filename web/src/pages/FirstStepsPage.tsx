import type { OfficeCompany, StaffList } from '@owner-dashboard/shared';
import Check from '@mui/icons-material/Check';
import { Alert, Avatar, Box, Button, Card, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link, Navigate } from 'react-router';
import { DialogButton } from '../components/DialogButton';
import { Loaded } from '../components/Loaded';
import { Page } from '../components/Section';
import { useResource } from '../hooks/server';
import { AddOwnerDialog } from './owners/ownerDialogs';

interface Progress {
  sales: boolean;
  owner: boolean;
  phone: boolean;
}

function WithProgress({ children }: { children(progress: Progress): ReactNode }): ReactElement {
  const sales = useResource<OfficeCompany>('/company').data?.hasSales ?? false;
  const query = useResource<StaffList>('/staff');
  return (
    <Loaded query={query}>
      {({ staff }) =>
        children({
          sales,
          owner: staff.some(({ active }) => active),
          phone: staff.some(({ phones }) => phones > 0),
        })
      }
    </Loaded>
  );
}

/** Where Head Office opens: the first steps until they are done, and then the inbox. */
export function Landing(): ReactElement {
  return (
    <WithProgress>
      {({ sales, phone }) => <Navigate replace to={sales && phone ? '/inbox' : '/first-steps'} />}
    </WithProgress>
  );
}

interface StepProps {
  number: number;
  done: boolean;
  title: string;
  text: string;
  children: ReactNode;
}

function Step({ number, done, title, text, children }: StepProps): ReactElement {
  return (
    <Card
      component="section"
      aria-label={title}
      sx={{ p: 3, display: 'flex', gap: 2, alignItems: 'center', flexWrap: 'wrap' }}
    >
      <Avatar sx={{ bgcolor: done ? 'success.main' : 'primary.main' }}>
        {done ? <Check titleAccess="Done" /> : number}
      </Avatar>
      <Box sx={{ flex: '1 1 240px' }}>
        <Typography variant="h2">{title}</Typography>
        <Typography variant="body2" color="textSecondary">
          {text}
        </Typography>
      </Box>
      <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
        {children}
      </Stack>
    </Card>
  );
}

export function FirstStepsPage(): ReactElement {
  const look = (isNext: boolean): 'contained' | 'outlined' => (isNext ? 'contained' : 'outlined');
  return (
    <Page title="First steps" intro="Three steps put the company’s takings on an owner’s phone.">
      <WithProgress>
        {({ sales, owner, phone }) => (
          <>
            <Step
              number={1}
              done={sales}
              title="Bring in your sales"
              text="Import an export from your tills, or let the restaurant system send each sale. Include last week, so that today has something to be compared with."
            >
              <Button component={Link} to="/keys">
                Connect a system
              </Button>
              <Button component={Link} to="/imports" variant={look(!sales)}>
                Import a file
              </Button>
            </Step>
            <Step
              number={2}
              done={owner}
              title="Add an owner"
              text="Each owner signs in with a PIN of their own."
            >
              <DialogButton dialog={<AddOwnerDialog />} variant={look(sales && !owner)}>
                Add owner
              </DialogButton>
            </Step>
            <Step
              number={3}
              done={phone}
              title="Pair their phone"
              text="Show a code here, and the owner scans it in the app."
            >
              <Button
                component={Link}
                to="/owners"
                disabled={!owner}
                variant={look(sales && owner && !phone)}
              >
                Choose an owner
              </Button>
            </Step>
            {sales && phone && (
              <Alert severity="success">
                The dashboard is running. Next you can choose the tiles, add the company’s logo and enter
                costs.
              </Alert>
            )}
          </>
        )}
      </WithProgress>
    </Page>
  );
}
