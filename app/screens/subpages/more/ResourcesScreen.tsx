import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PageSectionList } from '../../../components/common/layout/PageSectionList';
import { Subpage } from '../../../components/common/layout/Subpage';
import { EmptyState } from '../../../components/common/states/EmptyState';
import { ContentGate } from '../../../components/content/ContentGate';
import { RefreshButton } from '../../../components/content/RefreshButton';
import { ResourceCard } from '../../../components/tabs/more/ResourceCard';
import { useContentStore } from '../../../stores/contentStore';
import { groupResources } from '../../../utils/resources';

export function ResourcesScreen(): ReactElement {
  const { t } = useTranslation('more');
  const resources = useContentStore((state) => state.resources);
  const sections = useMemo(() => groupResources(resources), [resources]);

  return (
    <Subpage title={t('resources.title')} action={<RefreshButton />}>
      <ContentGate list="resources">
        {(refreshProps) => (
          <PageSectionList
            sections={sections}
            renderItem={(resource) => <ResourceCard resource={resource} />}
            emptyState={
              <EmptyState
                icon="link"
                title={t('resources.emptyTitle')}
                message={t('resources.emptyMessage')}
              />
            }
            {...refreshProps}
          />
        )}
      </ContentGate>
    </Subpage>
  );
}
