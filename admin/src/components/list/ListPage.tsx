import { Button } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

import { Page, type PageProps } from '../Page';
import { useResourceName } from '../useResourceName';
import { ListCard, type ListCardProps } from './ListCard';

interface ListPageProps extends Omit<PageProps, 'children'>, ListCardProps {
  /** The label of the button that opens the resource's create page. */
  createLabel?: string;
  /** Tabs or a card, between the header and the list. */
  aboveList?: ReactNode;
}

export function ListPage({
  title,
  subtitle,
  backLink,
  actions,
  createLabel,
  aboveList,
  ...listProps
}: ListPageProps): ReactElement {
  const resource = useResourceName(listProps);
  return (
    <Page
      title={title}
      subtitle={subtitle}
      backLink={backLink}
      actions={
        <>
          {actions}
          {createLabel && (
            <Button component={Link} to={`/${resource}/create`} variant="contained">
              {createLabel}
            </Button>
          )}
        </>
      }
    >
      {aboveList}
      <ListCard {...listProps} />
    </Page>
  );
}
