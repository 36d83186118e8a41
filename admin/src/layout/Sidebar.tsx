import { List, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';

import { useStaffIdentity } from '../features/auth/useStaffIdentity';
import { useWaitingCounts } from '../features/community/useWaitingCounts';
import { Logo } from './Logo';
import { NAVIGATION_SECTIONS } from './navigation';
import { SidebarFooter } from './SidebarFooter';
import { SidebarLink } from './SidebarLink';

export function Sidebar({ onNavigate }: { onNavigate?: () => void }): ReactElement {
  const isOwner = useStaffIdentity()?.role === 'owner';
  const waitingCounts = useWaitingCounts();
  return (
    <Stack
      component="nav"
      aria-label="Console"
      spacing={1.5}
      sx={{ flex: 1, px: 1.75, pt: 2, pb: 1 }}
    >
      <Logo />
      {NAVIGATION_SECTIONS.map(({ title, items }) => (
        <div key={title}>
          <Typography variant="caption" component="p" color="textSecondary" sx={{ px: 1.25 }}>
            {title}
          </Typography>
          <List disablePadding aria-label={title}>
            {items
              .filter(({ isOwnerOnly }) => isOwner || !isOwnerOnly)
              .map((item) => (
                <SidebarLink
                  key={item.path}
                  item={item}
                  waitingCount={item.countName ? waitingCounts[item.countName] : 0}
                  onClick={onNavigate}
                />
              ))}
          </List>
        </div>
      ))}
      <SidebarFooter />
    </Stack>
  );
}
