import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { artColors } from '../../../constants/artColors';

/** Path data for the stroked and the filled parts of a face. */
interface Face {
  strokes: string;
  fills?: string;
}

const OPEN_EYES =
  'M-17.4-34a3.4 3.4 0 1 0 6.8 0a3.4 3.4 0 1 0 -6.8 0M10.6-34a3.4 3.4 0 1 0 6.8 0a3.4 3.4 0 1 0 -6.8 0';

const CALM_FACE: Face = { strokes: 'M-21-35q7 7 14 0M7-35q7 7 14 0M-5-22q5 4 10 0' };

const MOOD_FACES: Record<number, Face> = {
  1: { strokes: 'M-20-33q6 3 12-3M20-33q-6 3-12-3M-8-17q8-8 16 0' },
  2: { strokes: 'M-7-19q7-4 14 0', fills: OPEN_EYES },
  3: { strokes: 'M-7-21h14', fills: OPEN_EYES },
  4: { strokes: 'M-8-23q8 7 16 0', fills: OPEN_EYES },
  5: { strokes: 'M-20-32q6-8 12 0M8-32q6-8 12 0', fills: 'M-9-24h18q-1 11-9 11t-9-11' },
};

interface CompanionShapeProps {
  mood?: number | null;
  transform?: string;
}

/** About 92 units wide and 88 high, with its origin at the middle of its base. */
export function CompanionShape({ mood, transform }: CompanionShapeProps): ReactElement {
  const face = MOOD_FACES[mood ?? 0] ?? CALM_FACE;

  return (
    <G transform={transform}>
      <Path
        d="M-46-22C-48-52-24-68 2-68S48-50 46-22C45-4 26 0 0 0S-45-4-46-22Z"
        fill={artColors.peel}
      />
      <Path d="M-45-16C-30-8 28-6 45-17 42-3 24 0 0 0S-42-3-45-16Z" fill={artColors.peelShade} />
      <Ellipse
        rx={10}
        ry={4.5}
        transform="translate(-20 -54) rotate(-28)"
        fill={artColors.peelShine}
      />
      <Ellipse cx={-27} cy={-24} rx={6} ry={4} fill={artColors.blush} />
      <Ellipse cx={27} cy={-24} rx={6} ry={4} fill={artColors.blush} />
      <Path d="M2-67C2-82 12-88 25-87 25-75 16-67 2-67Z" fill={artColors.leaf} />
      <Path d="M2-67C1-77-5-81-14-80-13-71-7-67 2-67Z" fill={artColors.leafLight} />
      <Path
        d={face.strokes}
        fill="none"
        stroke={artColors.ink}
        strokeWidth={3}
        strokeLinecap="round"
      />
      {face.fills ? <Path d={face.fills} fill={artColors.ink} /> : null}
    </G>
  );
}
