import { Box } from '@mui/material';
import type { ReactElement } from 'react';

/** A decorative square image. */
export function Thumbnail({ url, size = 44 }: { url: string; size?: number }): ReactElement {
  return (
    <Box
      component="img"
      src={url}
      alt=""
      loading="lazy"
      sx={{
        display: 'block',
        flexShrink: 0,
        width: size,
        height: size,
        borderRadius: '10px',
        objectFit: 'cover',
      }}
    />
  );
}
