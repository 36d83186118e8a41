import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { createStylesHook } from '../../../hooks/createStylesHook';
import { useReduceMotion } from '../../../hooks/useReduceMotion';

interface OverlayProps {
  label: string;
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A dimmed modal layer. It holds the focus, and closes on back, Escape or a tap outside. */
export function Overlay({ label, visible, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();

  return (
    <Modal
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
      animationType={useReduceMotion() ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View onAccessibilityEscape={onClose} style={styles.layer}>
        {/* A responder and not a Pressable, so that the backdrop never takes the focus. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    layer: { flex: 1, justifyContent: 'center', backgroundColor: colors.scrim },
  }),
);
