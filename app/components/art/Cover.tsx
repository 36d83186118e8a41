import type { TrackCover } from '@stillpond/contract/records/content';
import { type ComponentType, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/radius';
import {
  BodyScanCover,
  BreathCover,
  EatingCover,
  GroundingCover,
  MovementCover,
  WalkingCover,
} from './covers/bodyCovers';
import {
  AwarenessCover,
  BreathingSpaceCover,
  DifficultyCover,
  KindnessCover,
  NightCover,
  SoundsCover,
  TalkCover,
} from './covers/mindCovers';
import { Drawing } from './Drawing';

const COVER_SHAPES: Record<TrackCover, ComponentType> = {
  bodyScan: BodyScanCover,
  breath: BreathCover,
  sounds: SoundsCover,
  awareness: AwarenessCover,
  movement: MovementCover,
  walking: WalkingCover,
  eating: EatingCover,
  breathingSpace: BreathingSpaceCover,
  difficulty: DifficultyCover,
  kindness: KindnessCover,
  grounding: GroundingCover,
  night: NightCover,
  talk: TalkCover,
};

interface CoverProps {
  cover: TrackCover;
  size?: number;
}

export const Cover = memo(function Cover({ cover, size = 76 }: CoverProps): ReactElement {
  const Shapes = COVER_SHAPES[cover];

  return (
    <Drawing viewBox="0 0 80 80" style={[styles.cover, { width: size, height: size }]}>
      <Shapes />
    </Drawing>
  );
});

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', borderRadius: radius.cover },
});
