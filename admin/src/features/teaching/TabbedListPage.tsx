import type { ReactElement } from 'react';

import type { ListCardProps } from '../../components/list/ListCard';
import { ListPage } from '../../components/list/ListPage';
import { PageTabs } from '../../components/PageTabs';
import { useResourceName } from '../../components/useResourceName';

const TAB_LABELS = { '/groups': 'Groups', '/codes': 'Codes', '/notices': 'Notices' };

interface TabbedListPageProps extends ListCardProps {
  subtitle: string;
  createLabel: string;
}

/** The list page of one of the resources under "Groups and codes". */
export function TabbedListPage(props: TabbedListPageProps): ReactElement {
  const resource = useResourceName();
  return (
    <ListPage
      {...props}
      title="Groups and codes"
      aboveList={
        <PageTabs
          label="Groups, codes and notices"
          labelsByPath={TAB_LABELS}
          currentPath={`/${resource}`}
        />
      }
    />
  );
}
