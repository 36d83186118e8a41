import { LIMITS } from '@stillpond/contract/limits';
import type { Track } from '@stillpond/contract/records/content';
import type { Practice } from '@stillpond/contract/records/course';
import { getDisplayMinutes } from '@stillpond/contract/rules/listening';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageList } from '../../../components/common/layout/PageList';
import { Subpage } from '../../../components/common/layout/Subpage';
import { EmptyState } from '../../../components/common/states/EmptyState';
import { SectionHeading } from '../../../components/common/text/SectionHeading';
import { PlayableRow } from '../../../components/tabs/practice/PlayableRow';
import { useStartPractice } from '../../../hooks/practice/useStartPractice';
import { useTracksByDownloadStatus } from '../../../hooks/practice/useTracksByDownloadStatus';
import { useContentStore } from '../../../stores/contentStore';
import { requestDownloads } from '../../../stores/downloads/downloadActions';
import { useNetworkStore } from '../../../stores/networkStore';
import type { RootScreenProps } from '../../../types/navigation/root';
import type { Playable } from '../../../types/playback';
import { getPractice } from '../../../utils/practice/playable';
import { showToast } from '../../../utils/toast';

const DEFAULT_SIT_SEC = 600;

/** A timer as long as the track that could not play, then downloaded meditations and talks. */
function listChoices(durationSec: number, downloadedTracks: Track[]): Playable[] {
  const minutes = Math.min(getDisplayMinutes(durationSec), LIMITS.timerMinutes);
  const meditations = downloadedTracks.filter(({ kind }) => kind === 'meditation');
  const talks = downloadedTracks.filter(({ kind }) => kind === 'talk');
  return [
    { kind: 'timer', minutes, intervalMinutes: null },
    ...[...meditations, ...talks].map((track): Playable => ({ kind: 'track', track })),
  ];
}

export function OfflinePracticeScreen({
  navigation,
  route,
}: RootScreenProps<'OfflinePractice'>): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const { trackId } = route.params;
  const track = useContentStore((state) => state.tracks.find(({ id }) => id === trackId));
  const isOnline = useNetworkStore((state) => state.isOnline);
  const downloadedTracks = useTracksByDownloadStatus('downloaded');
  const startPractice = useStartPractice();

  function startChoice(practice: Practice): void {
    navigation.goBack();
    startPractice(practice);
  }

  function downloadLater(): void {
    requestDownloads([trackId]);
    showToast(t('offline.willDownload'));
  }

  const action = isOnline
    ? { label: t('common:actions.retry'), onPress: () => startChoice({ kind: 'track', trackId }) }
    : { label: t('offline.downloadLater'), onPress: downloadLater };

  return (
    <Subpage title={track?.title ?? t('title')}>
      <PageList
        data={listChoices(track?.durationSec ?? DEFAULT_SIT_SEC, downloadedTracks)}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <View>
            <EmptyState
              icon="cloud-offline"
              title={t('player.failures.offline')}
              message={t('offline.message')}
              action={action}
            />
            <SectionHeading title={t('offline.choices')} />
          </View>
        }
        renderItem={({ item }) => (
          <PlayableRow playable={item} onPress={() => startChoice(getPractice(item))} />
        )}
      />
    </Subpage>
  );
}
