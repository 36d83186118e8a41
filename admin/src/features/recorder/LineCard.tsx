import ChevronLeftRounded from '@mui/icons-material/ChevronLeftRounded';
import ChevronRightRounded from '@mui/icons-material/ChevronRightRounded';
import MicRounded from '@mui/icons-material/MicRounded';
import StopRounded from '@mui/icons-material/StopRounded';
import { Button, Card, IconButton, Stack, Typography } from '@mui/material';
import { type ReactElement, useMemo } from 'react';

import { AudioPlayer } from '../../components/AudioPlayer';
import { Badge } from '../../components/Badge';
import { ErrorAlert } from '../../components/ErrorAlert';
import { createWav } from './audio/wav';
import { LevelMeter } from './LevelMeter';
import { type Cue, describeCue, type SpokenLine } from './steps';
import type { TakeRecorder } from './useTakeRecorder';

interface LineCardProps {
  line: SpokenLine;
  lineCount: number;
  nextCue: Cue | undefined;
  recorder: TakeRecorder;
  onRecord: () => void;
  onSelect: (lineIndex: number) => void;
}

/** Shows one line in large type, with the controls that record and play it. */
export function LineCard({
  line,
  lineCount,
  nextCue,
  recorder,
  onRecord,
  onSelect,
}: LineCardProps): ReactElement {
  const { index, text, take } = line;
  const { capture, isBusy, error } = recorder;
  const takeAudio = useMemo(() => take && createWav(take), [take]);
  const recordLabel = take ? 'Record this line again' : 'Record this line';

  // One button that is never disabled keeps the focus, so the space bar starts and stops each take.
  function toggleRecording(): void {
    if (capture) {
      capture.stop();
    } else if (!isBusy) {
      onRecord();
    }
  }

  return (
    <Stack component={Card} spacing={2} sx={{ minWidth: 0, minHeight: 420, p: 3 }}>
      <Stack
        aria-live="polite"
        spacing={2}
        sx={{ flex: 1, alignItems: 'center', textAlign: 'center' }}
      >
        <Badge
          tone={take ? 'done' : 'accent'}
        >{`Line ${index + 1} of ${lineCount}${take ? ' · recorded' : ''}`}</Badge>
        <Typography
          sx={{ my: 'auto', fontSize: '1.625rem', lineHeight: 1.45, overflowWrap: 'anywhere' }}
        >
          {text}
        </Typography>
        <Typography variant="caption" color="textSecondary" sx={{ minHeight: 20 }}>
          {nextCue && `After this line, we add ${describeCue(nextCue)} for you.`}
        </Typography>
      </Stack>
      <Stack sx={{ justifyContent: 'center', minHeight: 44 }}>
        {capture && <LevelMeter stream={capture.stream} />}
        {!isBusy && takeAudio && (
          <AudioPlayer label={`Listen to line ${index + 1}`} source={takeAudio} />
        )}
      </Stack>
      <ErrorAlert error={error} />
      <Stack direction="row" spacing={1} sx={{ alignItems: 'center', justifyContent: 'center' }}>
        <IconButton
          title="Previous line"
          disabled={isBusy || index === 0}
          onClick={() => onSelect(index - 1)}
        >
          <ChevronLeftRounded />
        </IconButton>
        <Button
          variant="contained"
          color={capture ? 'error' : 'primary'}
          startIcon={capture ? <StopRounded /> : <MicRounded />}
          aria-disabled={isBusy && !capture}
          onClick={toggleRecording}
          sx={{ flex: '0 1 260px', minHeight: 54 }}
        >
          {capture ? 'Stop and keep' : recordLabel}
        </Button>
        <IconButton
          title="Next line"
          disabled={isBusy || index === lineCount - 1}
          onClick={() => onSelect(index + 1)}
        >
          <ChevronRightRounded />
        </IconButton>
      </Stack>
      <Typography variant="body2" color="textSecondary" align="center">
        After the first click, the space bar starts and stops.
      </Typography>
    </Stack>
  );
}
