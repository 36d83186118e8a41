import { Box, ListItemButton } from '@mui/material';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';

import { Badge } from '../components/Badge';
import { RADIUS } from '../theme/radius';
import type { NavigationItem } from './navigation';

interface SidebarLinkProps {
  item: NavigationItem;
  waitingCount: number;
  onClick?: () => void;
}

export function SidebarLink({ item, waitingCount, onClick }: SidebarLinkProps): ReactElement {
  const { label, path, relatedPaths = [], Icon } = item;
  const [, firstSegment = ''] = useLocation().pathname.split('/');
  const isCurrent = [path, ...relatedPaths].includes(`/${firstSegment}`);
  return (
    <li>
      <ListItemButton
        component={Link}
        to={path}
        onClick={onClick}
        aria-current={isCurrent ? 'page' : undefined}
        aria-label={waitingCount > 0 ? `${label} ${waitingCount} waiting` : undefined}
        sx={{
          gap: 1.25,
          minHeight: 38,
          px: 1.25,
          py: 0,
          borderRadius: RADIUS.control,
          fontWeight: isCurrent ? 700 : 400,
          '&[aria-current]': { bgcolor: 'role.softAccent' },
          '@media (pointer: coarse)': { minHeight: 44 },
        }}
      >
        <Icon fontSize="small" />
        <Box component="span" sx={{ flex: 1 }}>
          {label}
        </Box>
        {waitingCount > 0 && <Badge tone="solid">{waitingCount}</Badge>}
      </ListItemButton>
    </li>
  );
}
