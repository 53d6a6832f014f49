import Logout from '@mui/icons-material/Logout';
import Menu from '@mui/icons-material/Menu';
import {
  Box,
  Button,
  Drawer,
  List,
  ListItemButton,
  ListItemText,
  ListSubheader,
  Stack,
  Typography,
  useMediaQuery,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { NavLink, Outlet, useLocation } from 'react-router';
import { useCompany } from '../context/CompanyContext';
import { MENU } from '../pages';
import { api } from '../services/api';
import { Failure } from './Failure';
import { Logo } from './Logo';
import { UserText } from './UserText';

const LINK = {
  borderRadius: 1,
  gap: 1.5,
  '&.active': { bgcolor: 'primary.main', color: 'primary.contrastText' },
};

function Sidebar({ onChoose }: { onChoose(): void }): ReactElement {
  const { name, logo } = useCompany();
  // Loading the page afresh leaves none of the company's records in memory.
  const signOut = useMutation({
    mutationFn: () => api.delete('/session'),
    onSuccess: () => location.reload(),
  });
  return (
    <Stack component="nav" aria-label="Head Office" sx={{ p: 1.5, flex: 1 }}>
      <Stack direction="row" spacing={1.5} sx={{ p: 1, alignItems: 'center' }}>
        <Logo logo={logo} size={40} />
        <div>
          <Typography sx={{ fontWeight: 700, lineHeight: 1.2 }}>
            <UserText>{name}</UserText>
          </Typography>
          <Typography variant="caption" color="textSecondary">
            Head Office
          </Typography>
        </div>
      </Stack>
      {MENU.map(({ heading, pages }) => (
        <List key={heading} component="div" dense disablePadding>
          <ListSubheader component="div" disableSticky sx={{ lineHeight: '32px', fontSize: 12, mt: 0.5 }}>
            {heading}
          </ListSubheader>
          {pages.map(({ path, label, Icon }) => (
            <ListItemButton key={path} component={NavLink} to={path} onClick={onChoose} sx={LINK}>
              <Icon fontSize="small" />
              <ListItemText primary={label} />
            </ListItemButton>
          ))}
        </List>
      ))}
      <Box sx={{ flex: 1 }} />
      <Failure error={signOut.error} />
      <Button
        color="inherit"
        startIcon={<Logout />}
        loading={signOut.isPending}
        onClick={() => signOut.mutate()}
      >
        Sign out
      </Button>
    </Stack>
  );
}

export function Layout(): ReactElement {
  const wide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true });
  const [open, setOpen] = useState(false);
  const { pathname } = useLocation();
  // Pages share the window's scroll, so a long list would otherwise open where the last page was left.
  useLayoutEffect(() => void window.scrollTo(0, 0), [pathname]);
  return (
    <Box sx={{ display: 'flex' }}>
      <Drawer
        variant={wide ? 'permanent' : 'temporary'}
        open={open}
        onClose={() => setOpen(false)}
        sx={{ width: 240, flexShrink: 0 }}
      >
        <Sidebar onChoose={() => setOpen(false)} />
      </Drawer>
      <Box component="main" sx={{ flex: 1, minWidth: 0, maxWidth: 1280, p: { xs: 2, md: 4 } }}>
        {!wide && (
          <Button startIcon={<Menu />} onClick={() => setOpen(true)} sx={{ mb: 1 }}>
            Menu
          </Button>
        )}
        <Outlet />
      </Box>
    </Box>
  );
}
