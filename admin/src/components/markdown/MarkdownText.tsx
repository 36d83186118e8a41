import { Box, Link } from '@mui/material';
import { memo, type ReactElement } from 'react';
import Markdown, { type Components } from 'react-markdown';
import remarkBreaks from 'remark-breaks';
import remarkGfm from 'remark-gfm';

import { RADIUS } from '../../theme/radius';

const REMARK_PLUGINS = [remarkGfm, remarkBreaks];

const COMPONENTS: Components = {
  // Opens in a new tab, so that following a link does not unload the form.
  a: ({ href, children }) => (
    <Link href={href} target="_blank" rel="noreferrer">
      {children}
    </Link>
  ),
};

/** Renders Markdown in the style of the app's reader. Raw HTML is shown as text. */
export const MarkdownText = memo(function MarkdownText({
  markdown,
}: {
  markdown: string;
}): ReactElement {
  return (
    <Box
      sx={{
        fontSize: 17,
        lineHeight: '27px',
        'h1, h2': { typography: 'h2', mt: 3, mb: 1 },
        'h3, h4, h5, h6': { typography: 'h3', mt: 2.5, mb: 1 },
        'p, ul, ol': { mt: 0, mb: 2 },
        'ul, ol': { pl: 3 },
        blockquote: {
          mx: 0,
          p: 2,
          pb: '1px',
          borderRadius: RADIUS.card,
          bgcolor: 'role.softAccent',
        },
        img: { maxWidth: '100%' },
        pre: { whiteSpace: 'pre-wrap' },
      }}
    >
      <Markdown remarkPlugins={REMARK_PLUGINS} components={COMPONENTS}>
        {markdown}
      </Markdown>
    </Box>
  );
});
