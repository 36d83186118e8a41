import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/buttons/Button';
import { PageList } from '../../../components/common/layout/PageList';
import { Subpage } from '../../../components/common/layout/Subpage';
import { EmptyState } from '../../../components/common/states/EmptyState';
import { DownloadRow } from '../../../components/tabs/practice/DownloadRow';
import { DownloadSettings } from '../../../components/tabs/practice/DownloadSettings';
import { useTracksByDownloadStatus } from '../../../hooks/practice/useTracksByDownloadStatus';
import { useConfirm } from '../../../hooks/useConfirm';
import { removeAllDownloads } from '../../../stores/downloads/downloadActions';
import { selectUsedBytes, useDownloadsStore } from '../../../stores/downloads/downloadsStore';
import { formatFileSize } from '../../../utils/fileSizeFormat';

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const confirm = useConfirm();
  const tracks = useTracksByDownloadStatus('downloaded', 'downloading', 'failed');
  const usedSize = formatFileSize(useDownloadsStore(selectUsedBytes));

  async function confirmRemoveAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('downloads.removeAllTitle'),
      message: t('downloads.removeAllMessage', { size: usedSize }),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      await removeAllDownloads();
    }
  }

  const footer = tracks.length > 0 && (
    <Button
      variant="danger"
      label={t('downloads.removeAll')}
      onPress={() => void confirmRemoveAll()}
    />
  );

  return (
    <Subpage title={t('downloads.title')} footer={footer}>
      <PageList
        data={tracks}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DownloadRow track={item} />}
        ItemSeparatorComponent={null}
        ListHeaderComponent={<DownloadSettings usedSize={usedSize} />}
        ListEmptyComponent={
          <EmptyState
            icon="arrow-down-circle"
            title={t('downloads.emptyTitle')}
            message={t('downloads.emptyMessage')}
          />
        }
      />
    </Subpage>
  );
}
