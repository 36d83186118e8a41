import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radius } from '../../../constants/radius';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useReduceMotion } from '../../../hooks/useReduceMotion';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icon/Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { rowStyles } from './rowStyles';

const THUMB_TRAVEL = 20;
const THUMB_TRANSITION_MS = 160;

interface SwitchRowProps extends RowContentProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which gives a larger target than the platform's control. */
export function SwitchRow({
  checked,
  onChange,
  disabled,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const transitionDuration = useReduceMotion() ? 0 : THUMB_TRANSITION_MS;
  const transform = [{ translateX: checked ? THUMB_TRAVEL : 0 }];

  return (
    <Touchable
      role="switch"
      aria-label={contentProps.label}
      aria-checked={checked}
      accessibilityHint={contentProps.description}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={rowStyles.row}
    >
      <RowContent {...contentProps} />
      <View style={[styles.track, checked && styles.checkedTrack]}>
        <Animated.View style={{ transform, transitionProperty: 'transform', transitionDuration }}>
          <View style={[styles.thumb, checked && styles.checkedThumb]}>
            {checked && <Icon name="checkmark" size={16} color="accent" />}
          </View>
        </Animated.View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    track: {
      alignItems: 'flex-start',
      width: 52,
      padding: 4,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.pill,
      backgroundColor: colors.sunken,
    },
    checkedTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
    thumb: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 22,
      height: 22,
      borderRadius: radius.pill,
      backgroundColor: colors.outline,
    },
    checkedThumb: { backgroundColor: colors.onAccent },
  }),
);
