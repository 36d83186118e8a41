import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { MAP_SIZE, type StonePlacement } from '../../utils/stoneLayout';
import { Touchable } from '../common/buttons/Touchable';
import { Text } from '../common/text/Text';

/** How far the current stone's target extends upwards, to cover the companion. */
const COMPANION_TARGET_HEIGHT = 24;

interface StoneButtonProps {
  stone: StonePlacement;
  weekCount: number;
  status: 'available' | 'current' | 'upcoming';
  onPress: () => void;
}

/** The number and the touch target over one drawn stone. */
export function StoneButton({ stone, weekCount, status, onPress }: StoneButtonProps): ReactElement {
  const { t } = useTranslation();
  const { week, x, y } = stone;
  const isCurrent = status === 'current';

  return (
    <Touchable
      aria-label={t(`stones.${status}`, { week, weekCount })}
      onPress={onPress}
      style={[
        styles.target,
        isCurrent && styles.currentTarget,
        { left: `${(x / MAP_SIZE.width) * 100}%`, top: `${(y / MAP_SIZE.height) * 100}%` },
      ]}
    >
      {!isCurrent && (
        <Text
          variant="captionStrong"
          color="onAccent"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {week}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -MIN_TARGET_SIZE / 2,
    marginTop: -MIN_TARGET_SIZE / 2,
  },
  currentTarget: {
    height: MIN_TARGET_SIZE + COMPANION_TARGET_HEIGHT,
    marginTop: -MIN_TARGET_SIZE / 2 - COMPANION_TARGET_HEIGHT,
  },
});
