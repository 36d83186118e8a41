import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

interface DrawingProps {
  viewBox: string;
  /** Gives the drawing its size. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A decorative SVG, which screen readers and touches pass over. */
export function Drawing({ viewBox, style, children }: DrawingProps): ReactElement {
  return (
    <View aria-hidden style={[styles.drawing, style]}>
      <Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
