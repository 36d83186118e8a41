import { describe, expect, it } from 'vitest';

import { getTranscript, parseScript, ScriptSyntaxError } from './script';

describe('parseScript', () => {
  it('returns bell, speech and pause steps in order', () => {
    expect(parseScript('[bell]\nFeel your feet.\n\n[pause 20]\n')).toEqual([
      { type: 'bell' },
      { type: 'speech', text: 'Feel your feet.' },
      { type: 'pause', durationSec: 20 },
    ]);
  });

  it.each([
    ['[Pause 20s]', 20],
    ['  [ PAUSE   20 seconds ]  ', 20],
    ['[Pause: 20]', 20],
    ['[pause for 20 seconds]', 20],
    ['[pause 1.5]', 1.5],
    ['[pause 1:30]', 90],
    ['[pause 2 min]', 120],
  ])('parses %s as %d seconds', (cue, durationSec) => {
    expect(parseScript(cue)).toEqual([{ type: 'pause', durationSec }]);
  });

  it('ignores a byte order mark and CRLF line endings', () => {
    expect(parseScript('\uFEFF[Bell]\r\nBegin.\r\n')).toEqual(parseScript('[bell]\nBegin.\n'));
  });

  it('splits lines at a soft line break', () => {
    expect(parseScript('[bell]\u2028Begin.')).toEqual(parseScript('[bell]\nBegin.'));
  });

  it('parses bracketed text that is not a cue as speech', () => {
    const text = 'Rest a hand here [belly or chest].';
    expect(parseScript(text)).toEqual([{ type: 'speech', text }]);
  });

  it('returns no steps for blank input', () => {
    expect(parseScript(' \n\n')).toEqual([]);
  });

  it.each([
    '[pause]',
    '[pause soon]',
    '[pause -5]',
    '[pause 1:75]',
    '[pause 20',
    '[bell 3]',
    '[puase 20]',
    '(Pause 20)',
    'Rest. [pause 5]',
  ])('rejects %s', (line) => {
    expect(() => parseScript(line)).toThrow(ScriptSyntaxError);
  });

  it('counts blank lines in the line number of an error', () => {
    expect(() => parseScript('Begin.\n\n[pause soon]')).toThrow('line 3: "[pause soon]"');
  });
});

describe('getTranscript', () => {
  it('joins the lines of a paragraph and omits cues', () => {
    expect(getTranscript('[bell]\nSit down.\n[pause 5]\nRest.')).toBe('Sit down. Rest.');
  });

  it('starts a paragraph at a blank line', () => {
    expect(getTranscript('Sit down.\r\n \r\nRest.\r\n')).toBe('Sit down.\n\nRest.');
  });

  it('omits a paragraph that contains only cues', () => {
    expect(getTranscript('Sit down.\n\n[pause 5]\n\nRest.\n\n[bell]')).toBe('Sit down.\n\nRest.');
  });
});
