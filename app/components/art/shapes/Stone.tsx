import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

interface StoneProps {
  x: number;
  y: number;
  radius: number;
  palette: { stone: string; stoneShade: string };
}

/** `x` and `y` are the centre of the stone's top. */
export function Stone({ x, y, radius, palette }: StoneProps): ReactElement {
  return (
    <>
      <Ellipse
        cx={x}
        cy={y + radius * 0.17}
        rx={radius}
        ry={radius * 0.42}
        fill={palette.stoneShade}
      />
      <Ellipse cx={x} cy={y} rx={radius} ry={radius * 0.4} fill={palette.stone} />
    </>
  );
}
