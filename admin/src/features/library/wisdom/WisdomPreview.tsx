import { Box, Typography } from '@mui/material';
import type { WisdomItem } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { getMediaUrl } from '../../../api/getMediaUrl';
import { PhonePreview } from '../../../components/PhonePreview';
import { RADIUS } from '../../../theme/radius';

export function WisdomPreview(): ReactElement {
  const { type, text, imageKey, attribution } = useWatch<WisdomItem>();
  return (
    <PhonePreview label="the card" height={420}>
      <Box
        sx={{
          overflow: 'hidden',
          borderRadius: RADIUS.card,
          bgcolor: type === 'quote' ? 'role.softAccent' : 'role.page',
        }}
      >
        {type === 'photo' && imageKey && (
          <Box
            component="img"
            src={getMediaUrl(imageKey)}
            alt="The chosen photo"
            sx={{ display: 'block', width: '100%' }}
          />
        )}
        <Box sx={{ p: 2 }}>
          <Typography
            component="p"
            variant={type === 'quote' ? 'h2' : 'body1'}
            color={text ? 'textPrimary' : 'textSecondary'}
            sx={{ whiteSpace: 'pre-wrap' }}
          >
            {text ?? 'Your words will appear here.'}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {attribution}
          </Typography>
        </Box>
      </Box>
    </PhonePreview>
  );
}
