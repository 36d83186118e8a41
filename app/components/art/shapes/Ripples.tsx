import type { ReactElement } from 'react';
import { Ellipse, G } from 'react-native-svg';

interface RipplesProps {
  x: number;
  y: number;
  radii: number[];
  color: string;
}

export function Ripples({ x, y, radii, color }: RipplesProps): ReactElement {
  return (
    <G fill="none" stroke={color} strokeWidth={2}>
      {radii.map((radius) => (
        <Ellipse key={radius} cx={x} cy={y} rx={radius} ry={radius * 0.39} />
      ))}
    </G>
  );
}
