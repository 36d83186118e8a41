import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { artColors } from '../../../constants/artColors';

export function Lily({
  padColor,
  transform,
}: {
  padColor: string;
  transform: string;
}): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M0 0L20-6A24 10 0 1 0 23 3Z" fill={padColor} />
      <Path
        d="M-8-2q-9-5-8-13 6 1 8 6 0-8 4-11 4 3 4 11 2-5 8-6 1 8-8 13Z"
        fill={artColors.petal}
      />
    </G>
  );
}
