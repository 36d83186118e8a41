import { Box } from '@mui/material';
import type { ReactNode } from 'react';

function scrollToMark(mark: HTMLElement | null): void {
  mark?.scrollIntoView({ block: 'nearest' });
}

/** Shows `edited`. If it is text, the lines that `base` lacks are highlighted and scrolled to. */
export function ChangedContent({
  base,
  edited,
}: {
  base: ReactNode;
  edited: ReactNode;
}): ReactNode {
  if (typeof base !== 'string' || typeof edited !== 'string') {
    return edited;
  }

  const baseLines = new Set(base.split('\n'));
  const lines = edited.split('\n');
  const firstChangedIndex = lines.findIndex((line) => !baseLines.has(line));
  return lines.map((line, index) =>
    baseLines.has(line) ? (
      `${line}\n`
    ) : (
      <Box
        key={index}
        component="mark"
        ref={index === firstChangedIndex ? scrollToMark : undefined}
        sx={{ scrollMarginBlock: 24, bgcolor: 'role.stone', color: 'role.onAccent' }}
      >
        {`${line}\n`}
      </Box>
    ),
  );
}
