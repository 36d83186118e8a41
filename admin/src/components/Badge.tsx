import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

import { RADIUS } from '../theme/radius';

const TONE_STYLES = {
  accent: { bgcolor: 'role.softAccent', color: 'role.accentText' },
  solid: { bgcolor: 'role.accent', color: 'role.onAccent' },
  neutral: { bgcolor: 'role.hairline', color: 'role.mutedText' },
  done: { bgcolor: 'role.softDone', color: 'role.done' },
  danger: { bgcolor: 'role.softDanger', color: 'role.danger' },
};

interface BadgeProps {
  tone?: keyof typeof TONE_STYLES;
  children: ReactNode;
}

export function Badge({ tone = 'accent', children }: BadgeProps): ReactElement {
  return (
    <Box
      component="span"
      sx={{
        display: 'inline-block',
        px: 1.125,
        borderRadius: RADIUS.pill,
        fontSize: '0.75rem',
        fontWeight: 700,
        lineHeight: 1.8,
        whiteSpace: 'nowrap',
        ...TONE_STYLES[tone],
      }}
    >
      {children}
    </Box>
  );
}
