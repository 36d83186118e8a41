import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDrafts } from '../../../../hooks/journal/useDrafts';
import { reviewDraftStore } from '../../../../stores/journal/draftStores';
import type { RunWeek } from '../../../../types/journal';
import { isInRunWeek } from '../../../../utils/journal/runs';
import { Badge } from '../../../common/badge/Badge';

/** Renders nothing unless the review of `runWeek` has a draft. */
export function ReviewDraftBadge({ runWeek }: { runWeek: RunWeek }): ReactElement | null {
  const { t } = useTranslation('journal');
  const hasDraft = useDrafts(reviewDraftStore).some(({ values }) => isInRunWeek(values, runWeek));
  return hasDraft ? <Badge tone="strong" icon="pencil" label={t('drafts.badge')} /> : null;
}
