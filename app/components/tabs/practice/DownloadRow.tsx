import type { Track } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDownloadProgress } from '../../../hooks/practice/useDownloadProgress';
import { removeDownloads } from '../../../stores/downloads/downloadActions';
import { Cover } from '../../art/Cover';
import { IconButton } from '../../common/buttons/IconButton';
import { ListRow } from '../../common/rows/ListRow';
import { DownloadButton } from './DownloadButton';

export function DownloadRow({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation('practice');
  const { status, percent, size } = useDownloadProgress([track]);

  return (
    <ListRow
      leading={<Cover cover={track.cover} size={44} />}
      label={track.title}
      description={
        status === 'downloaded' ? size : t(`downloads.status.${status}`, { percent, size })
      }
      trailing={
        <View style={styles.actions}>
          <DownloadButton track={track} color="outline" />
          {status === 'failed' && (
            <IconButton
              icon="close-circle"
              color="outline"
              label={t('downloads.trackActions.downloading', { title: track.title })}
              onPress={() => void removeDownloads([track])}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
