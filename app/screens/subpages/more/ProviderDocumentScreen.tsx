import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { MarkdownReader } from '../../../components/common/markdown/MarkdownReader';
import { useContentStore } from '../../../stores/contentStore';
import type { MoreScreenProps } from '../../../types/navigation/moreStack';

export function ProviderDocumentScreen({
  route,
}: MoreScreenProps<'ProviderDocument'>): ReactElement {
  const { t } = useTranslation('more');
  const { field } = route.params;
  const markdown = useContentStore(({ provider }) => provider?.[field] ?? '');

  return (
    <Subpage title={t(`about.documents.${field}`)}>
      <PageScroll>
        <MarkdownReader markdown={markdown} />
      </PageScroll>
    </Subpage>
  );
}
