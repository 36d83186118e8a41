import type { Track } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorRole } from '../../../constants/colors';
import { useDownloadProgress } from '../../../hooks/practice/useDownloadProgress';
import { downloadTracks, removeDownloads } from '../../../stores/downloads/downloadActions';
import { IconButton } from '../../common/buttons/IconButton';

const STATUS_ACTIONS = {
  none: { icon: 'arrow-down-circle', runAction: downloadTracks },
  downloading: { icon: 'stop-circle', runAction: removeDownloads },
  failed: { icon: 'refresh-circle', runAction: downloadTracks },
  downloaded: { icon: 'trash', runAction: removeDownloads },
} as const;

interface DownloadButtonProps {
  track: Track;
  color?: ColorRole;
}

export function DownloadButton({ track, color }: DownloadButtonProps): ReactElement {
  const { t } = useTranslation('practice');
  const { status, size } = useDownloadProgress([track]);
  const { icon, runAction } = STATUS_ACTIONS[status];

  return (
    <IconButton
      icon={icon}
      color={color}
      label={t(`downloads.trackActions.${status}`, { title: track.title, size })}
      onPress={() => void runAction([track])}
    />
  );
}
