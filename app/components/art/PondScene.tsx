import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { scenePalettes } from '../../constants/artColors';
import { useScenePhase } from '../../hooks/useScenePhase';
import { Companion } from './Companion';
import { Drawing } from './Drawing';
import { Lily } from './shapes/Lily';
import { Ripples } from './shapes/Ripples';
import { Stone } from './shapes/Stone';
import { Stroke } from './shapes/Stroke';
import { Shore } from './Shore';
import { Sky } from './Sky';

const STARS = 'M50 30h.1M190 20h.1M120 70h.1M224 90h.1M80 110h.1M300 44h.1';

interface PondSceneProps {
  breathing?: boolean;
  /** Shown in the sky, below the status bar. */
  children?: ReactNode;
}

/** The companion on one stone. Spare height goes to the sky; a lack of it shrinks the water. */
export function PondScene({ breathing, children }: PondSceneProps): ReactElement {
  const phase = useScenePhase();
  const palette = scenePalettes[phase];

  return (
    <Sky phase={phase} style={styles.scene}>
      {children}
      <View style={styles.landscapeArea}>
        <View style={[StyleSheet.absoluteFill, styles.landscape]}>
          <View>
            {phase === 'night' && (
              <Drawing viewBox="0 0 375 120" style={styles.stars}>
                <Stroke d={STARS} color={palette.sun} />
              </Drawing>
            )}
            <Shore palette={palette} />
          </View>
          <View style={[styles.water, { backgroundColor: palette.water }]}>
            <View style={styles.stage}>
              <Drawing viewBox="0 0 375 240" style={StyleSheet.absoluteFill}>
                <Stroke d="M34 22h44M56 36h26M284 128h46M262 141h26" color={palette.ripple} />
                <Ripples x={187.5} y={124} radii={[90, 118, 150]} color={palette.ripple} />
                <Stone x={187.5} y={108} radius={68} palette={palette} />
                <Lily padColor={palette.tree} transform="translate(54 70)" />
                <Lily padColor={palette.tree} transform="translate(322 50)" />
              </Drawing>
              <View style={styles.companion}>
                <Companion size="100%" breathing={breathing} />
              </View>
            </View>
          </View>
        </View>
      </View>
    </Sky>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1 },
  landscapeArea: { flexGrow: 1, minHeight: 220, pointerEvents: 'none' },
  landscape: { justifyContent: 'flex-end' },
  stars: { position: 'absolute', bottom: '100%', width: '100%', aspectRatio: 375 / 120 },
  water: { flexBasis: 240, flexShrink: 1, alignItems: 'center' },
  stage: { position: 'absolute', height: '100%', aspectRatio: 375 / 240 },
  companion: { position: 'absolute', left: '33%', bottom: '49%', width: '34%' },
});
