import { getLocalDay } from '@stillpond/contract/rules/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../hooks/useToday';
import { runWithFailureToast } from '../../../services/failureToast';
import { openLink } from '../../../services/linkService';
import { createMediaUrl } from '../../../services/mediaService';
import { useContentStore } from '../../../stores/contentStore';
import { formatRelativeDay } from '../../../utils/dateFormat';
import { Banner } from '../../common/banner/Banner';

function openHandout(handoutKey: string): void {
  runWithFailureToast(createMediaUrl(handoutKey).then(openLink), 'openHandout');
}

export function GroupNotices(): ReactElement[] {
  const { t } = useTranslation('home');
  const today = useToday();
  const notices = useContentStore((content) => content.notices);

  return notices
    .filter(({ showUntil }) => today <= showUntil)
    .sort((a, b) => b.publishedAt.localeCompare(a.publishedAt))
    .map(({ id, text, handoutKey, publishedAt }) => (
      <Banner
        key={id}
        icon="megaphone"
        title={t('notice.title', { day: formatRelativeDay(getLocalDay(publishedAt), today) })}
        message={text}
        action={
          handoutKey
            ? { label: t('notice.handout'), onPress: () => openHandout(handoutKey) }
            : undefined
        }
      />
    ));
}
