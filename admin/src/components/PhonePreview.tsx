import { Box, FormLabel } from '@mui/material';
import type { ReactElement, ReactNode, Ref } from 'react';

const PHONE_WIDTH = 375;

interface PhonePreviewProps {
  /** The name of the previewed field. */
  label: string;
  height?: number;
  scrollAreaRef?: Ref<HTMLDivElement>;
  children: ReactNode;
}

export function PhonePreview({
  label,
  height = 572,
  scrollAreaRef,
  children,
}: PhonePreviewProps): ReactElement {
  return (
    <Box sx={{ width: PHONE_WIDTH, maxWidth: '100%' }}>
      <FormLabel component="div">How it looks on a phone</FormLabel>
      <Box
        sx={{ overflow: 'hidden', border: 6, borderColor: 'role.hairline', borderRadius: '32px' }}
      >
        <Box
          ref={scrollAreaRef}
          role="region"
          aria-label={`Phone preview of ${label.toLowerCase()}`}
          tabIndex={0}
          sx={{
            height,
            px: 2.5,
            py: 3,
            overflowY: 'auto',
            overflowWrap: 'anywhere',
            borderRadius: '26px',
            '&&:focus-visible': { outlineOffset: -2 },
          }}
        >
          {children}
        </Box>
      </Box>
    </Box>
  );
}
