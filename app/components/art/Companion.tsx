import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { useReduceMotion } from '../../hooks/useReduceMotion';
import { Drawing } from './Drawing';
import { CompanionShape } from './shapes/CompanionShape';

/** Five seconds in and five out: six breaths a minute. */
const BREATH_ANIMATION = {
  animationName: {
    from: { transform: [{ scaleX: 1 }, { scaleY: 1 }] },
    to: { transform: [{ scaleX: 1.035 }, { scaleY: 1.07 }] },
  },
  animationDuration: '5s',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;

interface CompanionProps {
  /** The width and the height. */
  size: DimensionValue;
  /** From 1 to 5. Without one, the face is calm. */
  mood?: number | null;
  breathing?: boolean;
}

export function Companion({ size, mood, breathing = false }: CompanionProps): ReactElement {
  const isMotionReduced = useReduceMotion();

  return (
    <Animated.View
      style={[styles.square, { width: size }, breathing && !isMotionReduced && BREATH_ANIMATION]}
    >
      <Drawing viewBox="-50 -94 100 100" style={StyleSheet.absoluteFill}>
        <CompanionShape mood={mood} />
      </Drawing>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1, transformOrigin: '50% 94%' },
});
