import { LinearProgress, Stack, Typography } from '@mui/material';
import { type ReactElement, useEffect, useState } from 'react';

import { measurePeak } from './audio/processTake';

const UPDATE_INTERVAL_MS = 80;
/** At 48 kHz this spans one update interval, so that no peak is missed. */
const ANALYSER_SAMPLES = 4096;

/** Shows the input level of `stream`, and the time since mounting. */
export function LevelMeter({ stream }: { stream: MediaStream }): ReactElement {
  const [{ peak, elapsedSec }, setReading] = useState({ peak: 0, elapsedSec: 0 });

  useEffect(() => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: ANALYSER_SAMPLES });
    const samples = new Float32Array(ANALYSER_SAMPLES);
    context.createMediaStreamSource(stream).connect(analyser);
    const intervalId = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      setReading({
        peak: Math.min(1, measurePeak(samples)),
        elapsedSec: Math.floor(context.currentTime),
      });
    }, UPDATE_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      void context.close();
    };
  }, [stream]);

  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
      <Typography
        variant="caption"
        color="error"
        sx={{ fontWeight: 700, fontVariantNumeric: 'tabular-nums' }}
      >
        Recording · {elapsedSec} sec
      </Typography>
      <LinearProgress
        role="meter"
        aria-label="Microphone level"
        variant="determinate"
        value={Math.sqrt(peak) * 100}
        sx={{ flex: 1, '& > span': { transitionDuration: `${UPDATE_INTERVAL_MS}ms` } }}
      />
    </Stack>
  );
}
