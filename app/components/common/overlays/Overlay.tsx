import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createStylesHook } from '../../../hooks/createStylesHook';
import { useReduceMotion } from '../../../hooks/useReduceMotion';

interface OverlayProps {
  label: string;
  visible: boolean;
  animated?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A dimmed modal layer. It holds the focus, and closes on back, Escape or a tap outside. */
export function Overlay({
  label,
  visible,
  animated = true,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReduceMotion();

  return (
    <Modal
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
      animationType={animated && !isMotionReduced ? 'fade' : 'none'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View onAccessibilityEscape={onClose} style={styles.layer}>
          {/* A responder and not a Pressable, so that the backdrop never takes the focus. */}
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    layer: { flex: 1, justifyContent: 'center', backgroundColor: colors.scrim },
  }),
);
