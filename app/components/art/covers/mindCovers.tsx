import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { artColors, scenePalettes } from '../../../constants/artColors';
import { CompanionShape } from '../shapes/CompanionShape';
import { Lily } from '../shapes/Lily';
import { Ripples } from '../shapes/Ripples';
import { Stroke } from '../shapes/Stroke';
import { CoverBackdrop } from './CoverBackdrop';

const { day, dusk, night } = scenePalettes;

/** A bird sings on a branch. */
export function SoundsCover(): ReactElement {
  return (
    <>
      <Rect width={80} height={80} fill={day.farHill} />
      <Stroke d="M-2 66Q30 58 60 64" color={day.tree} />
      <Path d="M56 63C58 56 64 54 71 56 69 62 63 65 56 63Z" fill={day.tree} />
      <Stroke d="M28 54v7M34 54v7" color={artColors.ink} width={1.5} />
      <Path
        d="M7 36L23 39C24 19 46 20 46 36 46 50 38 56 29 56 18 56 11 46 7 36Z"
        fill={artColors.cream}
      />
      <Path d="M46 37C46 48 40 54 33 55.6 31 46 36 38 46 37Z" fill={artColors.blush} />
      <Path d="M44 29L52 30 46 35Z" fill={artColors.peelShade} />
      <Circle cx={38.5} cy={31} r={1.7} fill={artColors.ink} />
      <Stroke d="M57 24q4 6 1 12M64 18q7 11 2 23" color={day.tree} width={2.5} />
    </>
  );
}

/** A mountain under an open sky. */
export function AwarenessCover(): ReactElement {
  return (
    <>
      <CoverBackdrop palette={day} waterline={56} />
      <Circle cx={57} cy={24} r={13} fill={day.sun} />
      <Path d="M38 56L58 34Q60 32 62 34L82 56Z" fill={day.nearHill} />
      <Path d="M0 56L29 19Q32 16 35 19L64 56Z" fill={day.tree} />
      <Path d="M22 28L29 19Q32 16 35 19L42 28 37 32 32 27 27 32Z" fill={day.cloud} />
      <Stroke d="M0 40h18" color={day.cloud} width={7} />
      <Stroke d="M14 63h36M24 71h18M58 68h12" color={day.ripple} width={2.5} />
    </>
  );
}

/** An hourglass: wide, narrow and wide again, like the practice's three steps. */
export function BreathingSpaceCover(): ReactElement {
  return (
    <>
      <Rect width={80} height={80} fill={artColors.passedStone} />
      <Circle cx={40} cy={40} r={31} fill={day.sun} />
      <Path
        d="M25 17H55C55 32 43 35 43 40S55 48 55 63H25C25 48 37 45 37 40S25 32 25 17Z"
        fill={artColors.cream}
      />
      <Path
        d="M31 27H49Q46 33 40 37 34 33 31 27ZM28 62Q32 53 40 51 48 53 52 62Z"
        fill={artColors.blush}
      />
      <Stroke d="M40 42v5" color={artColors.blush} width={1.5} />
      <Stroke d="M23 16H57M23 64H57" color={artColors.leaf} width={5} />
    </>
  );
}

/** Rain falls on the pond, with the sun behind the cloud. */
export function DifficultyCover(): ReactElement {
  return (
    <>
      <CoverBackdrop palette={{ sky: dusk.nearHill, water: dusk.tree }} waterline={58} />
      <Circle cx={55} cy={21} r={12} fill={day.sun} />
      <Path d="M21 39a8 8 0 0 1 0 -16 13 13 0 0 1 25 -1 8.5 8.5 0 1 1 5 17Z" fill={dusk.cloud} />
      <Stroke d="M26 45l-2 6M38 46l-3 9M50 45l-2 6" color={dusk.cloud} width={2.5} />
      <Ripples x={36} y={69} radii={[6, 17]} color={dusk.farHill} />
    </>
  );
}

/** A heart rises from a water lily. */
export function KindnessCover(): ReactElement {
  return (
    <>
      <CoverBackdrop palette={dusk} waterline={46} />
      <Path
        d="M40 36C22 25 27 11 35 12Q38.5 12.5 40 16 41.5 12.5 45 12C53 11 58 25 40 36Z"
        fill={dusk.sun}
      />
      <Stroke d="M18 20l-5-2M20 31l-5 2M62 20l5-2M60 31l5 2" color={artColors.cream} width={2.5} />
      <Lily padColor={artColors.leaf} transform="translate(44 65) scale(1.15)" />
    </>
  );
}

/** A crescent moon over the pond. */
export function NightCover(): ReactElement {
  return (
    <>
      <CoverBackdrop palette={night} waterline={54} />
      <Circle cx={46} cy={25} r={15} fill={night.sun} />
      <Circle cx={54} cy={20} r={13} fill={night.sky} />
      <Stroke d="M14 14h.1M22 32h.1M66 30h.1M62 11h.1" color={night.sun} width={2.5} />
      <Path d="M0 48Q20 38 44 49T80 45V54H0Z" fill={night.tree} />
      <Stroke d="M42 61h22M50 68h10" color={night.ripple} width={2.5} />
      <Lily padColor={night.tree} transform="translate(23 70) scale(0.6)" />
    </>
  );
}

/** The companion speaks. */
export function TalkCover(): ReactElement {
  return (
    <>
      <Rect width={80} height={80} fill={day.ripple} />
      <Ellipse cx={34} cy={82} rx={54} ry={18} fill={day.water} />
      <Path d="M47 9H62a10 10 0 0 1 0 20H56L49 36V29H47a10 10 0 0 1 0 -20Z" fill={day.cloud} />
      <Stroke d="M47 19h.1M54.5 19h.1M62 19h.1" color={day.tree} width={4} />
      <CompanionShape mood={4} transform="translate(29 72) scale(0.46)" />
    </>
  );
}
