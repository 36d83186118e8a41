import { parseScript, type ScriptStep } from '@stillpond/contract/audio/script';

import { formatCount } from '../../utils/format';

/** PCM by `takeKey`. */
export type Takes = ReadonlyMap<string, Blob>;

export interface SpokenLine {
  type: 'speech';
  text: string;
  /** The position among the spoken lines. */
  index: number;
  /** Depends on the text and not on the position, so a take survives edits to other lines. */
  takeKey: string;
  take: Blob | undefined;
}

export type Cue = Exclude<ScriptStep, { type: 'speech' }>;
export type RecorderStep = SpokenLine | Cue;

export function listRecorderSteps(script: string, takes: Takes): RecorderStep[] {
  const occurrenceCounts = new Map<string, number>();
  let lineCount = 0;
  return parseScript(script).map((step) => {
    if (step.type !== 'speech') {
      return step;
    }
    const occurrence = (occurrenceCounts.get(step.text) ?? 0) + 1;
    occurrenceCounts.set(step.text, occurrence);
    const takeKey = `${occurrence}:${step.text}`;
    return { ...step, index: lineCount++, takeKey, take: takes.get(takeKey) };
  });
}

/** Returns the next line after `index` that has no take, wrapping around to the first line. */
export function findNextUnrecordedLine(lines: SpokenLine[], index: number): SpokenLine | undefined {
  const unrecordedLines = lines.filter((line) => !line.take && line.index !== index);
  return unrecordedLines.find((line) => line.index > index) ?? unrecordedLines[0];
}

export function describeCue(cue: Cue): string {
  if (cue.type === 'bell') {
    return 'the bell';
  }
  const isWholeMinutes = cue.durationSec > 0 && cue.durationSec % 60 === 0;
  const length = isWholeMinutes
    ? formatCount(cue.durationSec / 60, 'minute')
    : formatCount(cue.durationSec, 'second');
  return `${length} of silence`;
}
