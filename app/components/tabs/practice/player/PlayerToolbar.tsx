import { useNavigation } from '@react-navigation/native';
import type { Track } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { IconButton } from '../../../common/buttons/IconButton';
import { DownloadButton } from '../DownloadButton';

interface PlayerToolbarProps {
  /** Null for the timer. */
  track: Track | null;
  onOpenTranscript: () => void;
}

export function PlayerToolbar({ track, onOpenTranscript }: PlayerToolbarProps): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="chevron-down-circle"
        iconSize={32}
        label={t('player.minimise')}
        onPress={() => navigation.goBack()}
      />
      {track && (
        <View style={styles.actions}>
          <IconButton
            icon="document-text"
            label={t('transcript.title')}
            onPress={onOpenTranscript}
          />
          <DownloadButton track={track} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    // Keeps the buttons above the hills on a short screen.
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  actions: { flexDirection: 'row' },
});
