import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaybackStore } from '../../../../stores/playback/playbackStore';
import { pausePlayback, resumePlayback } from '../../../../stores/playback/transport';
import { IconButton } from '../../../common/buttons/IconButton';

export function PlayPauseButton({ size }: { size?: number }): ReactElement {
  const { t } = useTranslation('practice');
  const status = usePlaybackStore((state) => state.status);
  const action = status === 'paused' ? 'play' : 'pause';

  return (
    <IconButton
      variant="primary"
      size={size}
      icon={action}
      label={t(`player.${action}`)}
      loading={status === 'buffering'}
      onPress={action === 'play' ? resumePlayback : pausePlayback}
    />
  );
}
