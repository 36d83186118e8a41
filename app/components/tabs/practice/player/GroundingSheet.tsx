import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { useContentStore } from '../../../../stores/contentStore';
import { canPlayNow } from '../../../../stores/downloads/downloadsStore';
import { beginPractice, endPractice } from '../../../../stores/playback/activePractice';
import { resumePlayback } from '../../../../stores/playback/transport';
import type { Playable } from '../../../../types/playback';
import { findGentlerPractice } from '../../../../utils/practice/gentlerPractice';
import { Button } from '../../../common/buttons/Button';
import { ButtonRow } from '../../../common/buttons/ButtonRow';
import { TextLink } from '../../../common/buttons/TextLink';
import { Icon } from '../../../common/icon/Icon';
import { BottomSheet } from '../../../common/overlays/BottomSheet';
import { RowGroup } from '../../../common/rows/RowGroup';
import { Text } from '../../../common/text/Text';
import { PlayableRow } from '../PlayableRow';

const GROUNDING_STEPS = [
  { name: 'eyes', icon: 'eye' },
  { name: 'feet', icon: 'footsteps' },
  { name: 'move', icon: 'body' },
] as const;

interface GroundingSheetProps {
  playable: Playable;
  visible: boolean;
  onClose: () => void;
}

/** What "This feels like too much" opens. */
export function GroundingSheet({ playable, visible, onClose }: GroundingSheetProps): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useNavigation();
  const tracks = useContentStore((state) => state.tracks);
  const availableTracks = tracks.filter((track) => canPlayNow({ kind: 'track', track }));

  function resumePractice(): void {
    onClose();
    resumePlayback();
  }

  function openHelp(): void {
    onClose();
    navigation.navigate('Help');
  }

  return (
    <BottomSheet title={t('tooMuch.title')} visible={visible} onClose={onClose}>
      <Text color="textMuted">{t('tooMuch.message')}</Text>
      {GROUNDING_STEPS.map(({ name, icon }) => (
        <View key={name} style={styles.step}>
          <Icon name={icon} color="accentText" />
          <Text style={styles.stepText}>{t(`tooMuch.steps.${name}`)}</Text>
        </View>
      ))}
      <RowGroup title={t('tooMuch.shorter')}>
        <PlayableRow
          playable={findGentlerPractice(playable, availableTracks)}
          onPress={beginPractice}
        />
      </RowGroup>
      <ButtonRow>
        <Button variant="soft" label={t('player.end')} onPress={() => void endPractice()} />
        <Button variant="neutral" label={t('tooMuch.carryOn')} onPress={resumePractice} />
      </ButtonRow>
      <TextLink align="center" label={t('common:needHelp')} onPress={openHelp} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepText: { flex: 1 },
});
