import MenuRounded from '@mui/icons-material/MenuRounded';
import { AppBar, Badge, Box, Drawer, IconButton, useMediaQuery } from '@mui/material';
import { type ReactElement, type ReactNode, Suspense, useEffect, useRef, useState } from 'react';
import { useLocation } from 'react-router';

import { LoadingState } from '../components/LoadingState';
import { SessionExpiredDialog } from '../features/auth/SessionExpiredDialog';
import { useWaitingCounts } from '../features/community/useWaitingCounts';
import { Logo } from './Logo';
import { Sidebar } from './Sidebar';

const SIDEBAR_WIDTH = 236;
const DRAWER_SLOT_PROPS = { paper: { sx: { width: SIDEBAR_WIDTH } } };

export function ConsoleLayout({ children }: { children: ReactNode }): ReactElement {
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true });
  const mainRef = useRef<HTMLElement>(null);
  const { pathname } = useLocation();

  // After navigation, keyboard and screen reader users continue from the top of the new page.
  useEffect(() => {
    window.scrollTo(0, 0);
    mainRef.current?.focus({ preventScroll: true });
  }, [pathname]);

  return (
    <Box sx={{ display: isWide ? 'flex' : 'block', minHeight: '100vh' }}>
      {isWide ? (
        <Drawer
          variant="permanent"
          slotProps={DRAWER_SLOT_PROPS}
          sx={{ width: SIDEBAR_WIDTH, displayPrint: 'none' }}
        >
          <Sidebar />
        </Drawer>
      ) : (
        <TopBar />
      )}
      <Box
        component="main"
        ref={mainRef}
        tabIndex={-1}
        sx={{ flex: 1, minWidth: 0, maxWidth: 1280, mx: 'auto', p: { xs: 2.5, md: 4 }, outline: 0 }}
      >
        <Suspense fallback={<LoadingState />}>{children}</Suspense>
      </Box>
      <SessionExpiredDialog />
    </Box>
  );
}

/** Replaces the permanent sidebar in a narrow window. */
function TopBar(): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { inbox, reports } = useWaitingCounts();
  const waitingCount = inbox + reports;
  return (
    <AppBar
      position="sticky"
      color="inherit"
      elevation={0}
      sx={{
        flexDirection: 'row',
        gap: 1,
        p: 1,
        borderBottom: 1,
        borderColor: 'divider',
        displayPrint: 'none',
      }}
    >
      <IconButton
        aria-label={waitingCount > 0 ? `Menu, ${waitingCount} waiting` : 'Menu'}
        color="inherit"
        aria-expanded={isMenuOpen}
        onClick={() => setIsMenuOpen(true)}
      >
        <Badge color="secondary" variant="dot" badgeContent={waitingCount}>
          <MenuRounded />
        </Badge>
      </IconButton>
      <Logo />
      <Drawer
        open={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        slotProps={{ paper: { ...DRAWER_SLOT_PROPS.paper, 'aria-label': 'Menu' } }}
      >
        <Sidebar onNavigate={() => setIsMenuOpen(false)} />
      </Drawer>
    </AppBar>
  );
}
