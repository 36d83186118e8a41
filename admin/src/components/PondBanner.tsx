import { Box } from '@mui/material';
import type { ReactElement } from 'react';

import pondBannerUrl from '../assets/pondBanner.svg';

/** A decorative scene that fills its container's width. */
export function PondBanner(): ReactElement {
  return (
    <Box
      component="img"
      src={pondBannerUrl}
      alt=""
      sx={{ display: 'block', width: '100%', aspectRatio: '720 / 220' }}
    />
  );
}
