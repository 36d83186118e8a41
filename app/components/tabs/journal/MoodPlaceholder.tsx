import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import { useTheme } from '../../../contexts/ThemeContext';
import { Drawing } from '../../art/Drawing';

/** A pebble in the space of a mood face of the same `size`. */
export function MoodPlaceholder({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Drawing viewBox="0 0 100 100" style={{ width: size, height: size }}>
      <Ellipse cx={50} cy={64} rx={38} ry={28} fill={colors.hairline} />
    </Drawing>
  );
}
