import { Box, Stack, Typography } from '@mui/material';
import type { ReportReason } from '@stillpond/contract/records/community';
import type { ModeratedPost, OpenReport } from '@stillpond/contract/routes/admin/threads';
import { compact, countBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { RADIUS } from '../../../theme/radius';
import { PlainText } from '../PlainText';
import { describeFlag } from './describePost';

const REASON_LABELS = new Map(
  Object.entries({
    unkind: 'Unkind or abusive',
    distressing: 'Distressing detail',
    privacy: 'Shares private information',
    spam: 'Spam or selling',
    risk: 'Someone may be at risk',
    other: 'Something else',
    '': 'No reason given',
  } satisfies Record<ReportReason | '', string>),
);

/** Why a post is in the report queue. */
export function FlagDetails({ post }: { post: ModeratedPost }): ReactElement {
  const earlierTexts = uniq(compact(post.reports.map(({ earlierText }) => earlierText)));
  return (
    <Stack spacing={0.5} sx={{ p: 1.75, borderRadius: RADIUS.control, bgcolor: 'role.softAccent' }}>
      <Typography sx={{ fontWeight: 700, color: 'role.accentText' }}>
        {describeFlag(post)}
      </Typography>
      <Box component="ul" sx={{ m: 0, pl: 2.5, overflowWrap: 'anywhere' }}>
        {post.heldWords.map((word) => (
          <li key={word}>Contains “{word}”</li>
        ))}
        {Object.entries(countBy(post.reports, describeReport)).map(([text, count]) => (
          <li key={text}>{count > 1 ? `${text} (${count} people)` : text}</li>
        ))}
      </Box>
      {earlierTexts.map((text) => (
        <Box key={text} sx={{ pt: 0.5 }}>
          <Typography variant="caption" color="textSecondary">
            When it was reported, it said:
          </Typography>
          <PlainText>{text}</PlainText>
        </Box>
      ))}
    </Stack>
  );
}

function describeReport({ reason, note }: OpenReport): string {
  const label = REASON_LABELS.get(reason) ?? `“${reason}”`;
  return note ? `${label}: “${note}”` : label;
}
