import '@github/markdown-toolbar-element';

import FormatBoldRounded from '@mui/icons-material/FormatBoldRounded';
import FormatItalicRounded from '@mui/icons-material/FormatItalicRounded';
import FormatListBulletedRounded from '@mui/icons-material/FormatListBulletedRounded';
import FormatListNumberedRounded from '@mui/icons-material/FormatListNumberedRounded';
import FormatQuoteRounded from '@mui/icons-material/FormatQuoteRounded';
import LinkRounded from '@mui/icons-material/LinkRounded';
import TitleRounded from '@mui/icons-material/TitleRounded';
import { Box, IconButton, Tooltip } from '@mui/material';
import type { HTMLAttributes, ReactElement } from 'react';

import { RADIUS } from '../../theme/radius';

declare module 'react' {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React declares JSX as a namespace.
  namespace JSX {
    interface IntrinsicElements {
      'markdown-toolbar': HTMLAttributes<HTMLElement> & { for: string };
    }
  }
}

const BUTTONS = [
  { style: 'header-2', label: 'Heading', Icon: TitleRounded },
  { style: 'bold', label: 'Bold', Icon: FormatBoldRounded },
  { style: 'italic', label: 'Italic', Icon: FormatItalicRounded },
  { style: 'unordered-list', label: 'Bulleted list', Icon: FormatListBulletedRounded },
  { style: 'ordered-list', label: 'Numbered list', Icon: FormatListNumberedRounded },
  { style: 'quote', label: 'Quotation', Icon: FormatQuoteRounded },
  { style: 'link', label: 'Link', Icon: LinkRounded },
];

export function MarkdownToolbar({ textareaId }: { textareaId: string }): ReactElement {
  return (
    <Box sx={{ mb: 1, borderRadius: RADIUS.control, bgcolor: 'role.page' }}>
      <markdown-toolbar for={textareaId} aria-label="Formatting">
        {BUTTONS.map(({ style, label, Icon }, index) => (
          <Tooltip key={style} title={label} placement="top">
            <IconButton data-md-button={style} color="inherit" tabIndex={index === 0 ? 0 : -1}>
              <Icon fontSize="small" />
            </IconButton>
          </Tooltip>
        ))}
      </markdown-toolbar>
    </Box>
  );
}
