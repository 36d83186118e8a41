import type { Track } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDownloadProgress } from '../../../hooks/practice/useDownloadProgress';
import { IconLabel } from '../../common/text/IconLabel';

const STATUS_ICONS = {
  none: { icon: 'cloud' },
  downloading: { icon: 'cloud-download' },
  failed: { icon: 'alert-circle', iconColor: 'danger' },
  downloaded: { icon: 'checkmark-circle', iconColor: 'done' },
} as const;

/** A track's size, the progress of its download, or the "Downloaded" badge. */
export function DownloadLabel({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation('practice');
  const { status, percent, size } = useDownloadProgress([track]);
  const label = t(`downloads.status.${status}`, { percent, size });

  return <IconLabel label={label} {...STATUS_ICONS[status]} />;
}
