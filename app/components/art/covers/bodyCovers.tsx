import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { artColors, scenePalettes } from '../../../constants/artColors';
import { CompanionShape } from '../shapes/CompanionShape';
import { Ripples } from '../shapes/Ripples';
import { Stone } from '../shapes/Stone';
import { Stroke } from '../shapes/Stroke';
import { CoverBackdrop } from './CoverBackdrop';

const { day, dusk } = scenePalettes;

/** The companion reclines on a lily pad. */
export function BodyScanCover(): ReactElement {
  return (
    <>
      <CoverBackdrop palette={day} waterline={34} />
      <Circle cx={64} cy={16} r={8} fill={day.sun} />
      <Ripples x={40} y={57} radii={[37]} color={day.ripple} />
      <Ellipse cx={40} cy={56} rx={30} ry={10.5} fill={artColors.leaf} />
      <CompanionShape transform="translate(44 57) rotate(-16) scale(0.44)" />
    </>
  );
}

/** Reeds bend in the wind. */
export function MovementCover(): ReactElement {
  return (
    <>
      <CoverBackdrop palette={dusk} waterline={58} />
      <Circle cx={22} cy={26} r={14} fill={dusk.sun} />
      <Ripples x={38} y={69} radii={[20]} color={dusk.ripple} />
      <Stroke
        d="M31 69Q28 40 42 16M39 70Q40 46 58 27M46 69Q52 54 67 46"
        color={dusk.tree}
        width={2}
      />
      <Stroke d="M36 29L40.5 19M49.5 38L56 29.5M58.5 52L65 47.5" color={dusk.tree} width={6.5} />
      <Path d="M29 69Q25 52 12 46 19 58 29 69Z" fill={dusk.nearHill} />
    </>
  );
}

/** Stepping stones lead to the far shore. */
export function WalkingCover(): ReactElement {
  return (
    <>
      <CoverBackdrop palette={day} waterline={26} />
      <Path d="M0 20Q20 8 44 19T80 15V26H0Z" fill={day.farHill} />
      <Ellipse cx={68} cy={17} rx={4.5} ry={10} fill={day.tree} />
      <Ripples x={26} y={69} radii={[21]} color={day.ripple} />
      <Stone x={54} y={32} radius={7} palette={day} />
      <Stone x={36} y={40} radius={9.5} palette={day} />
      <Stone x={54} y={52} radius={12.5} palette={day} />
      <Stone
        x={26}
        y={65}
        radius={16}
        palette={{ stone: artColors.passedStone, stoneShade: artColors.passedStoneShade }}
      />
    </>
  );
}

/** A warm bowl. */
export function EatingCover(): ReactElement {
  return (
    <>
      <Rect width={80} height={80} fill={day.sky} />
      <Path d="M0 58H80V80H0Z" fill={artColors.peelShine} />
      <Stroke
        d="M29 30q-4-4 0-8t0-8M40 28q-4-5 0-9t0-9M51 30q-4-4 0-8t0-8"
        color={artColors.passedStoneShade}
        width={2.5}
      />
      <Stroke d="M34 65h12" color={artColors.leaf} width={6} />
      <Path d="M15 41H65C65 57 54 65 40 65S15 57 15 41Z" fill={artColors.leafLight} />
      <Ellipse cx={40} cy={41} rx={25} ry={6} fill={artColors.leaf} />
      <Ellipse cx={40} cy={42} rx={20} ry={3.8} fill={artColors.peel} />
    </>
  );
}

/** A cairn on the grass. */
export function GroundingCover(): ReactElement {
  return (
    <>
      <Rect width={80} height={80} fill={day.sky} />
      <Path d="M0 44Q22 32 46 44T80 40V80H0Z" fill={day.farHill} />
      <Path d="M0 60Q36 50 80 60V80H0Z" fill={day.nearHill} />
      <Ellipse cx={40} cy={60} rx={23} ry={10} fill={dusk.tree} />
      <Ellipse cx={39} cy={45} rx={17} ry={8} fill={dusk.nearHill} />
      <Ellipse cx={41} cy={33} rx={12} ry={6.5} fill={dusk.farHill} />
      <Ellipse cx={40} cy={23} rx={7.5} ry={5} fill={artColors.peel} />
      <Stroke d="M10 72l-2-6M13 72l1-7M68 73l-1-6M71 73l3-6" color={day.tree} width={2} />
    </>
  );
}

/** A breeze carries a leaf over the water. */
export function BreathCover(): ReactElement {
  return (
    <>
      <Rect width={80} height={80} fill={day.water} />
      <Circle cx={60} cy={20} r={12} fill={day.sun} />
      <Path d="M0 68Q20 60 40 68T80 66V80H0Z" fill={day.ripple} />
      <Stroke
        d="M10 30H34a7 7 0 1 0 -7 -8M6 41H58a7 7 0 1 1 -7 8M16 52H34"
        color={day.cloud}
        width={4}
      />
      <G transform="translate(36 62) rotate(8)">
        <Path d="M0 0C0-9 6-13 14-12 14-5 8 0 0 0Z" fill={artColors.leaf} />
      </G>
    </>
  );
}
