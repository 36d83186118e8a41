import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { Guidelines } from '../../../components/community/Guidelines';

export function GuidelinesScreen(): ReactElement {
  const { t } = useTranslation('community');

  return (
    <Subpage title={t('guidelines.title')}>
      <PageScroll>
        <Guidelines />
      </PageScroll>
    </Subpage>
  );
}
