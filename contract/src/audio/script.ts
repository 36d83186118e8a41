export type ScriptStep =
  { type: 'speech'; text: string } | { type: 'pause'; durationSec: number } | { type: 'bell' };

/** A cue that cannot be parsed. `lineNumber` is 1-based. */
export class ScriptSyntaxError extends Error {
  readonly lineNumber: number;
  readonly line: string;

  constructor(lineNumber: number, line: string) {
    super(
      `Invalid cue on line ${lineNumber}: "${line}". ` +
        'Expected [pause 20], [pause 1:30], [pause 2 min] or [bell] on a line of its own.',
    );
    this.name = 'ScriptSyntaxError';
    this.lineNumber = lineNumber;
    this.line = line;
  }
}

/** A line that is wholly in brackets also matches, so that a misspelt cue is never read aloud. */
const CUE_ATTEMPT_PATTERN = /\[\s*(pause|bell)(?![a-z])|^\[[^\]]*\]$|^\((pause|bell)\b[^)]*\)$/i;
const BELL_PATTERN = /^\[\s*bell\s*\]$/i;
const PAUSE_PATTERN = /^\[\s*pause(?::| for\b)?([^\]]*)\]$/i;
const SECONDS_PATTERN = /^(\d+(?:\.\d+)?)\s*(?:s|secs?|seconds?)?$/i;
const MINUTES_PATTERN = /^(\d+(?:\.\d+)?)\s*(?:m|mins?|minutes?)$/i;
const CLOCK_PATTERN = /^(\d+):([0-5]\d)$/;

/**
 * Parses a recording script into one step per non-blank line.
 *
 * @throws ScriptSyntaxError if a cue is malformed or shares its line with other text.
 */
export function parseScript(text: string): ScriptStep[] {
  return splitLines(text).flatMap((line, index) => (line ? [parseLine(line, index + 1)] : []));
}

/** Returns the spoken text of `script` without cue lines, with a blank line between paragraphs. */
export function getTranscript(script: string): string {
  return splitLines(script)
    .filter((line) => !BELL_PATTERN.test(line) && !PAUSE_PATTERN.test(line))
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replaceAll('\n', ' '))
    .join('\n\n');
}

/** Word processors copy a soft line break as a vertical tab or a Unicode separator. */
function splitLines(text: string): string[] {
  return text.split(/\r\n|[\r\n\v\u2028\u2029]/).map((line) => line.trim());
}

function parseLine(line: string, lineNumber: number): ScriptStep {
  if (!CUE_ATTEMPT_PATTERN.test(line)) {
    return { type: 'speech', text: line };
  }
  if (BELL_PATTERN.test(line)) {
    return { type: 'bell' };
  }

  const durationSec = parseDurationSec(PAUSE_PATTERN.exec(line)?.[1]?.trim() ?? '');
  if (durationSec === null) {
    throw new ScriptSyntaxError(lineNumber, line);
  }
  return { type: 'pause', durationSec };
}

function parseDurationSec(text: string): number | null {
  const secondsMatch = SECONDS_PATTERN.exec(text);
  if (secondsMatch) {
    return Number(secondsMatch[1]);
  }

  const minutesMatch = MINUTES_PATTERN.exec(text);
  if (minutesMatch) {
    return Number(minutesMatch[1]) * 60;
  }

  const clockMatch = CLOCK_PATTERN.exec(text);
  if (clockMatch) {
    return Number(clockMatch[1]) * 60 + Number(clockMatch[2]);
  }

  return null;
}
