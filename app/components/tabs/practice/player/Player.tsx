import { type ReactElement, useState } from 'react';

import { usePlaybackStore } from '../../../../stores/playback/playbackStore';
import { pausePlayback } from '../../../../stores/playback/transport';
import type { Playable } from '../../../../types/playback';
import { getPlayableDurationSec } from '../../../../utils/practice/playable';
import { PondScene } from '../../../art/PondScene';
import { ScenePage } from '../../../common/layout/ScenePage';
import { GroundingSheet } from './GroundingSheet';
import { PlaybackNotice } from './PlaybackNotice';
import { PlayerLinks } from './PlayerLinks';
import { PlayerToolbar } from './PlayerToolbar';
import { PracticeHeading } from './PracticeHeading';
import { ScrubBar } from './ScrubBar';
import { TranscriptSheet } from './TranscriptSheet';
import { TransportControls } from './TransportControls';

export function Player({ playable }: { playable: Playable }): ReactElement {
  const isPaused = usePlaybackStore((state) => state.status === 'paused');
  const [openSheet, setOpenSheet] = useState<'transcript' | 'grounding' | null>(null);
  const track = playable.kind === 'track' ? playable.track : null;
  const closeSheet = (): void => setOpenSheet(null);

  function openGrounding(): void {
    pausePlayback();
    setOpenSheet('grounding');
  }

  return (
    <>
      <ScenePage
        scene={
          <PondScene breathing={!isPaused}>
            <PlayerToolbar track={track} onOpenTranscript={() => setOpenSheet('transcript')} />
          </PondScene>
        }
      >
        <PracticeHeading playable={playable} />
        <ScrubBar durationSec={getPlayableDurationSec(playable)} />
        <PlaybackNotice track={track} />
        <TransportControls />
        <PlayerLinks onOpenGrounding={openGrounding} />
      </ScenePage>
      <GroundingSheet
        playable={playable}
        visible={openSheet === 'grounding'}
        onClose={closeSheet}
      />
      {track && (
        <TranscriptSheet
          trackId={track.id}
          visible={openSheet === 'transcript'}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
