import DarkModeRounded from '@mui/icons-material/DarkModeRounded';
import LightModeRounded from '@mui/icons-material/LightModeRounded';
import LogoutRounded from '@mui/icons-material/LogoutRounded';
import { IconButton, Stack, Tooltip, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useTheme } from 'react-admin';
import { Link } from 'react-router';

import { useStaffIdentity } from '../features/auth/useStaffIdentity';

export function SidebarFooter(): ReactElement {
  const identity = useStaffIdentity();
  const [themeMode, setThemeMode] = useTheme();
  const isDark = themeMode === 'dark';
  return (
    <Stack direction="row" sx={{ alignItems: 'center', mt: 'auto', pl: 1.25 }}>
      <Typography variant="caption" color="textSecondary" noWrap sx={{ flex: 1 }}>
        {identity?.name}
      </Typography>
      <Tooltip title={isDark ? 'Use the light theme' : 'Use the dark theme'}>
        <IconButton onClick={() => setThemeMode(isDark ? 'light' : 'dark')}>
          {isDark ? <LightModeRounded fontSize="small" /> : <DarkModeRounded fontSize="small" />}
        </IconButton>
      </Tooltip>
      <Tooltip title="Sign out">
        <IconButton component={Link} to="/sign-out">
          <LogoutRounded fontSize="small" />
        </IconButton>
      </Tooltip>
    </Stack>
  );
}
