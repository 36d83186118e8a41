import type { Track } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../../constants/spacing';
import { useDownloadProgress } from '../../../hooks/practice/useDownloadProgress';
import { cancelDownloads, downloadTracks } from '../../../stores/downloads/downloadActions';
import { TextLink } from '../../common/buttons/TextLink';
import { IconLabel } from '../../common/text/IconLabel';

export function DownloadWeekButton({ tracks }: { tracks: readonly Track[] }): ReactElement | null {
  const { t } = useTranslation('practice');
  const { status, percent, size } = useDownloadProgress(tracks);
  const label = t(`downloads.weekActions.${status}`, { percent, size });

  if (tracks.length === 0) {
    return null;
  }
  if (status === 'downloaded') {
    return (
      <View style={styles.ready}>
        <IconLabel icon="checkmark-circle" iconColor="done" label={label} />
      </View>
    );
  }
  const runAction = status === 'downloading' ? cancelDownloads : downloadTracks;
  return <TextLink label={label} onPress={() => void runAction(tracks)} />;
}

const styles = StyleSheet.create({
  ready: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
});
