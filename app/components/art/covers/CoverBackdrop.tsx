import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { ScenePalette } from '../../../constants/artColors';

interface CoverBackdropProps {
  palette: Pick<ScenePalette, 'sky' | 'water'>;
  /** The y coordinate at which the sky ends, from 0 to 80. */
  waterline: number;
}

export function CoverBackdrop({ palette, waterline }: CoverBackdropProps): ReactElement {
  return (
    <>
      <Rect width={80} height={80} fill={palette.water} />
      <Rect width={80} height={waterline} fill={palette.sky} />
    </>
  );
}
