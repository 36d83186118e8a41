import { Box, Card, Stack, ThemeProvider, Typography } from '@mui/material';
import type { Provider } from '@stillpond/contract/records/provider';
import type { AdminCode } from '@stillpond/contract/routes/admin/codes';
import type { AdminGroup } from '@stillpond/contract/routes/admin/groups';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';

import { PondBanner } from '../../../components/PondBanner';
import { RADIUS } from '../../../theme/radius';
import { lightTheme } from '../../../theme/theme';
import { LargeCode } from '../codes/LargeCode';
import { ClassDetails } from './ClassDetails';

const QR_CODE_SIZE = 168;

export interface Invitation {
  code: AdminCode;
  group: AdminGroup | null;
  provider: Provider;
}

/** Fits one A4 or Letter page. It keeps the light theme, like the paper. */
export function InvitationSheet({ code, group, provider }: Invitation): ReactElement {
  const { name, contactEmail, contactPhone } = provider;
  return (
    <ThemeProvider theme={lightTheme}>
      <Card
        component="article"
        sx={{
          width: '100%',
          maxWidth: 680,
          mx: 'auto',
          overflow: 'hidden',
          overflowWrap: 'anywhere',
          '@media print': { mt: 3, boxShadow: 'none' },
        }}
      >
        <PondBanner />
        <Stack spacing={3} sx={{ px: { xs: 2.5, sm: 5 }, py: 3.5 }}>
          <Box sx={{ textAlign: 'center' }}>
            <Typography color="textSecondary">You are warmly invited to</Typography>
            <Typography variant="h1" component="h2" sx={{ fontSize: '2.75rem' }}>
              {group?.courseName ?? 'practise with Stillpond'}
            </Typography>
            {group && (
              <Typography variant="h3" component="p">
                {group.name}
              </Typography>
            )}
          </Box>
          {group && <ClassDetails group={group} />}
          <JoinSteps code={code} />
          <Typography variant="caption" component="p" color="textSecondary" align="center">
            The app is free and needs no account. Your teacher cannot read your journal.
            <br />
            {[name, contactEmail, contactPhone].filter(Boolean).join(' · ')}
          </Typography>
        </Stack>
      </Card>
    </ThemeProvider>
  );
}

function JoinSteps({ code }: { code: AdminCode }): ReactElement {
  return (
    <Stack
      direction="row"
      spacing={3}
      sx={{
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        p: 3,
        border: 2,
        borderColor: 'role.accent',
        borderRadius: RADIUS.card,
      }}
    >
      <QRCodeSVG value={code.joinUrl} size={QR_CODE_SIZE} level="M" title="QR code for joining" />
      <Stack spacing={0.5} sx={{ flex: '1 1 260px' }}>
        <Typography variant="h2" component="h3">
          Get the app for your practice at home
        </Typography>
        <Typography>
          Point your phone’s camera at the square, and open the link. Your access code is
        </Typography>
        <LargeCode code={code.code} />
        <Typography variant="caption" color="textSecondary">
          {code.joinUrl}
        </Typography>
      </Stack>
    </Stack>
  );
}
