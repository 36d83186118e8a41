import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { ListCard, type ListCardProps } from '../../components/list/ListCard';
import { Page } from '../../components/Page';
import { PageTabs } from '../../components/PageTabs';
import { useResourceName } from '../../components/useResourceName';

const TAB_LABELS = { '/groups': 'Groups', '/codes': 'Codes', '/notices': 'Notices' };

interface TabbedListPageProps extends ListCardProps {
  subtitle: string;
  createLabel: string;
}

/** The list page of one of the resources under "Groups and codes". */
export function TabbedListPage({
  subtitle,
  createLabel,
  ...listProps
}: TabbedListPageProps): ReactElement {
  const resource = useResourceName();
  return (
    <Page
      title="Groups and codes"
      subtitle={subtitle}
      actions={
        <Button component={Link} to={`/${resource}/create`} variant="contained">
          {createLabel}
        </Button>
      }
    >
      <PageTabs
        label="Groups, codes and notices"
        labelsByPath={TAB_LABELS}
        currentPath={`/${resource}`}
      />
      <ListCard {...listProps} />
    </Page>
  );
}
