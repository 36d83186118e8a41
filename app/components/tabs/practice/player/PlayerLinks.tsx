import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { endPractice } from '../../../../stores/playback/activePractice';
import { TextLink } from '../../../common/buttons/TextLink';

export function PlayerLinks({ onOpenGrounding }: { onOpenGrounding: () => void }): ReactElement {
  const { t } = useTranslation('practice');

  return (
    <View style={styles.row}>
      <TextLink label={t('tooMuch.open')} onPress={onOpenGrounding} />
      <TextLink label={t('player.end')} color="textMuted" onPress={() => void endPractice()} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xl },
});
