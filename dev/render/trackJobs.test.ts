import { describe, expect, it } from 'vitest';

import { createTrackJob } from './trackJobs';

const SOURCE = '---\ntitle: Rest\nsyntheticVoice: true\naudio: audio/rest.m4a\n---\nSit down.\n';

describe('createTrackJob', () => {
  it('excludes the title from the inputs', () => {
    const renamedSource = SOURCE.replace('title: Rest', 'title: Pause');
    expect(createTrackJob(renamedSource)!.inputs).toEqual(createTrackJob(SOURCE)!.inputs);
  });

  it('has the same inputs for a file saved on Windows', () => {
    const windowsSource = `\uFEFF${SOURCE.replaceAll('\n', '\r\n')}`;
    expect(createTrackJob(windowsSource)!.inputs).toEqual(createTrackJob(SOURCE)!.inputs);
  });

  it('returns null for a track recorded by a person', () => {
    expect(createTrackJob(SOURCE.replace('true', 'false'))).toBeNull();
  });

  it('reports a malformed cue by its line number in the file', () => {
    expect(() => createTrackJob(`${SOURCE}[pause]\n`)).toThrow('line 7');
  });

  it('rejects an audio path outside the audio directory', () => {
    expect(() => createTrackJob(SOURCE.replace('audio/', '../'))).toThrow('audio/<file name>');
  });
});
