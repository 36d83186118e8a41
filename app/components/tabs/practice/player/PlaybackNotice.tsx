import { useNavigation } from '@react-navigation/native';
import type { Track } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaybackStore } from '../../../../stores/playback/playbackStore';
import { resumePlayback } from '../../../../stores/playback/transport';
import { Banner } from '../../../common/banner/Banner';

/** Says why there is no sound. `track` is null for the timer. */
export function PlaybackNotice({ track }: { track: Track | null }): ReactElement | null {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useNavigation();
  const failure = usePlaybackStore((state) => state.failure);
  const isReconnecting = usePlaybackStore(
    ({ status, loadId }) => status === 'buffering' && loadId === null,
  );

  if (isReconnecting) {
    return <Banner announce icon="cloud-offline" message={t('player.reconnecting')} />;
  }
  if (!failure) {
    return null;
  }

  const message = t(`player.failures.${failure}`);
  if (failure === 'offline' && track) {
    const action = {
      label: t('player.showOfflineChoices'),
      onPress: () => navigation.navigate('OfflinePractice', { trackId: track.id }),
    };
    return <Banner announce tone="accent" icon="cloud-offline" message={message} action={action} />;
  }
  const retryAction = { label: t('common:actions.retry'), onPress: resumePlayback };
  return <Banner tone="error" message={message} action={retryAction} />;
}
