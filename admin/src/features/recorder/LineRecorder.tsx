import { Box, LinearProgress } from '@mui/material';
import { type ReactElement, useState } from 'react';

import { UnloadGuard } from '../../components/form/UnloadGuard';
import { SectionCard } from '../../components/SectionCard';
import { formatCount } from '../../utils/format';
import { LineCard } from './LineCard';
import { ScriptOutline } from './ScriptOutline';
import { findNextUnrecordedLine, type RecorderStep, type SpokenLine } from './steps';
import { useTakeRecorder } from './useTakeRecorder';

interface LineRecorderProps {
  steps: RecorderStep[];
  onSaveTake: (takeKey: string, take: Blob) => Promise<void>;
}

export function LineRecorder({ steps, onSaveTake }: LineRecorderProps): ReactElement | null {
  const recorder = useTakeRecorder();
  const lines = steps.filter((step) => step.type === 'speech');
  const [selectedIndex, setSelectedIndex] = useState(lines.find(({ take }) => !take)?.index ?? 0);
  const selectedLine = lines[selectedIndex];
  if (!selectedLine) {
    return null;
  }

  const nextStep = steps[steps.indexOf(selectedLine) + 1];
  const recordedCount = lines.filter(({ take }) => take).length;

  function recordLine({ takeKey, index, take: previousTake }: SpokenLine): void {
    recorder.recordTake(async (take) => {
      await onSaveTake(takeKey, take);
      // After a retake the line stays selected, so that it can be played.
      if (!previousTake) {
        setSelectedIndex(findNextUnrecordedLine(lines, index)?.index ?? index);
      }
    });
  }

  return (
    <Box sx={{ display: 'grid', gridTemplateColumns: { lg: '3fr 2fr' }, gap: 2.25 }}>
      <LineCard
        line={selectedLine}
        lineCount={lines.length}
        nextCue={nextStep?.type === 'speech' ? undefined : nextStep}
        recorder={recorder}
        onRecord={() => recordLine(selectedLine)}
        onSelect={setSelectedIndex}
      />
      <SectionCard
        title="Script"
        description={`${recordedCount} of ${formatCount(lines.length, 'line')} recorded`}
      >
        <LinearProgress
          aria-label="Lines recorded"
          variant="determinate"
          value={(recordedCount / lines.length) * 100}
        />
        <ScriptOutline
          steps={steps}
          selectedIndex={selectedIndex}
          isDisabled={recorder.isBusy}
          onSelect={setSelectedIndex}
        />
      </SectionCard>
      {recorder.isBusy && <UnloadGuard />}
    </Box>
  );
}
