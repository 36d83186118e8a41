import type { TrackCover } from '@stillpond/contract/records/content';

import awarenessUrl from '../../../assets/covers/awareness.svg';
import bodyScanUrl from '../../../assets/covers/bodyScan.svg';
import breathUrl from '../../../assets/covers/breath.svg';
import breathingSpaceUrl from '../../../assets/covers/breathingSpace.svg';
import difficultyUrl from '../../../assets/covers/difficulty.svg';
import eatingUrl from '../../../assets/covers/eating.svg';
import groundingUrl from '../../../assets/covers/grounding.svg';
import kindnessUrl from '../../../assets/covers/kindness.svg';
import movementUrl from '../../../assets/covers/movement.svg';
import nightUrl from '../../../assets/covers/night.svg';
import soundsUrl from '../../../assets/covers/sounds.svg';
import talkUrl from '../../../assets/covers/talk.svg';
import walkingUrl from '../../../assets/covers/walking.svg';

export const COVERS: Record<TrackCover, { label: string; url: string }> = {
  bodyScan: { label: 'Body scan', url: bodyScanUrl },
  breath: { label: 'Breath', url: breathUrl },
  sounds: { label: 'Sounds', url: soundsUrl },
  awareness: { label: 'Awareness', url: awarenessUrl },
  movement: { label: 'Movement', url: movementUrl },
  walking: { label: 'Walking', url: walkingUrl },
  eating: { label: 'Eating', url: eatingUrl },
  breathingSpace: { label: 'Breathing space', url: breathingSpaceUrl },
  difficulty: { label: 'Difficulty', url: difficultyUrl },
  kindness: { label: 'Kindness', url: kindnessUrl },
  grounding: { label: 'Grounding', url: groundingUrl },
  night: { label: 'Night', url: nightUrl },
  talk: { label: 'Speaking', url: talkUrl },
};
