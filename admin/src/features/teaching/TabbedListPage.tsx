import { Button, Tab, Tabs } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { ListCard, type ListCardProps } from '../../components/list/ListCard';
import { Page } from '../../components/Page';
import { useResourceName } from '../../components/useResourceName';

const TAB_LABELS = { groups: 'Groups', codes: 'Codes', notices: 'Notices' };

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
      <Tabs value={resource} aria-label="Groups, codes and notices">
        {Object.entries(TAB_LABELS).map(([name, label]) => (
          <Tab key={name} component={Link} to={`/${name}`} value={name} label={label} />
        ))}
      </Tabs>
      <ListCard {...listProps} />
    </Page>
  );
}
