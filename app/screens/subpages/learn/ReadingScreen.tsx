import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Subpage } from '../../../components/common/layout/Subpage';
import { UnavailableState } from '../../../components/content/UnavailableState';
import { ArticleReader } from '../../../components/tabs/learn/ArticleReader';
import { useContentStore } from '../../../stores/contentStore';
import type { RootScreenProps } from '../../../types/navigation/root';

export function ReadingScreen({ route }: RootScreenProps<'Reading'>): ReactElement {
  const { t } = useTranslation('learn');
  const { readingId } = route.params;
  const reading = useContentStore((state) => state.readings.find(({ id }) => id === readingId));

  return (
    <Subpage title={reading?.topic ?? t('readings.screenTitle')}>
      {reading ? <ArticleReader article={reading} /> : <UnavailableState />}
    </Subpage>
  );
}
