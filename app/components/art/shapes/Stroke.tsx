import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface StrokeProps {
  d: string;
  color: string;
  width?: number;
}

/** An unfilled path with round ends. */
export function Stroke({ d, color, width = 3 }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
