import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { ScenePalette } from '../../constants/artColors';
import { Drawing } from './Drawing';
import { Stroke } from './shapes/Stroke';

/** The sun or moon, the hills and the trees. Its bottom edge is the waterline. */
export function Shore({ palette }: { palette: ScenePalette }): ReactElement {
  return (
    <Drawing viewBox="0 58 375 114" style={styles.shore}>
      <Circle cx={308} cy={110} r={38} fill={palette.sun} />
      <Stroke d="M254 118h42M326 68h64" color={palette.cloud} width={15} />
      <Path d="M-4 152Q70 114 160 148T379 126V176H-4Z" fill={palette.farHill} />
      <Path d="M-4 166Q110 146 210 166T379 150V176H-4Z" fill={palette.nearHill} />
      <G fill={palette.tree}>
        <Ellipse cx={338} cy={150} rx={11} ry={24} />
        <Ellipse cx={358} cy={144} rx={13} ry={30} />
        <Ellipse cx={18} cy={158} rx={9} ry={17} />
      </G>
    </Drawing>
  );
}

const styles = StyleSheet.create({
  // The water overlaps the last point, so that rounding leaves no line of sky between them.
  shore: { width: '100%', aspectRatio: 375 / 114, marginBottom: -1 },
});
