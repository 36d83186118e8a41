import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Ellipse } from 'react-native-svg';

import { scenePalettes } from '../../constants/artColors';
import { radius } from '../../constants/radius';
import { useTheme } from '../../contexts/ThemeContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { Icon, type IconName } from '../common/icon/Icon';
import { Drawing } from './Drawing';
import { CompanionShape } from './shapes/CompanionShape';
import { Lily } from './shapes/Lily';
import { Ripples } from './shapes/Ripples';
import { Stone } from './shapes/Stone';

/** The companion on a small pond, with `icon` in a bubble beside it. */
export function CompanionVignette({ icon }: { icon?: IconName }): ReactElement {
  const styles = useStyles();
  const palette = useTheme().isDark ? scenePalettes.night : scenePalettes.day;

  return (
    <View>
      <Drawing viewBox="0 0 200 140" style={styles.drawing}>
        <Ellipse cx={100} cy={98} rx={96} ry={35} fill={palette.water} />
        <Ripples x={100} y={98} radii={[58, 72]} color={palette.ripple} />
        <Stone x={100} y={88} radius={44} palette={palette} />
        <Lily padColor={palette.tree} transform="translate(168 108) scale(0.65)" />
        <CompanionShape transform="translate(100 93) scale(0.82)" />
      </Drawing>
      {icon && (
        <View style={styles.bubble}>
          <Icon name={icon} size={20} color="accentText" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    drawing: { width: 200, height: 140 },
    bubble: {
      position: 'absolute',
      top: 4,
      right: 20,
      alignItems: 'center',
      justifyContent: 'center',
      width: 40,
      height: 40,
      borderRadius: radius.sheet,
      borderBottomLeftRadius: 4,
      backgroundColor: colors.accentSoft,
    },
  }),
);
