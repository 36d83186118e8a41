import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftStatus } from '../../../hooks/community/useDraftForm';
import { Banner } from '../../common/banner/Banner';

export function DraftNotices({ draft }: { draft: DraftStatus }): ReactElement {
  const { t } = useTranslation('community');

  return (
    <>
      {draft.isAlreadySent && <Banner tone="accent" message={t('draft.alreadySent')} announce />}
      {draft.hasDraft && draft.hasWriteFailed && (
        <Banner tone="error" message={t('draft.writeFailed')} />
      )}
    </>
  );
}
