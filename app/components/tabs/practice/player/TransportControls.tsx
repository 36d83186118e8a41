import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { SKIP_SEC, skipPlayback } from '../../../../stores/playback/transport';
import { Touchable } from '../../../common/buttons/Touchable';
import { Icon } from '../../../common/icon/Icon';
import { Text } from '../../../common/text/Text';
import { PlayPauseButton } from './PlayPauseButton';

function SkipButton({ direction }: { direction: 'back' | 'forward' }): ReactElement {
  const { t } = useTranslation(['practice', 'common']);

  return (
    <Touchable
      aria-label={t(`player.${direction}`, { seconds: SKIP_SEC })}
      onPress={() => skipPlayback(direction === 'back' ? -SKIP_SEC : SKIP_SEC)}
      style={styles.skipButton}
    >
      <Icon name={`play-${direction}`} size={26} />
      <Text variant="captionStrong">{t('common:duration.seconds', { seconds: SKIP_SEC })}</Text>
    </Touchable>
  );
}

export function TransportControls(): ReactElement {
  return (
    <View style={styles.row}>
      <SkipButton direction="back" />
      <PlayPauseButton size={72} />
      <SkipButton direction="forward" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  skipButton: { alignItems: 'center', justifyContent: 'center', minWidth: 64 },
});
