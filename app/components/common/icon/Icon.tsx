import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorRole } from '../../../constants/colors';
import { useTheme } from '../../../contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Hidden from screen readers: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
