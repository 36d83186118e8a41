import type { AdminResourceLink } from '@stillpond/contract/routes/admin/resourceLinks';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import { ListPage } from '../../../components/list/ListPage';
import { RecordLink } from '../../../components/list/RecordLink';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { SelectFilter } from '../../../components/list/SelectFilter';
import { StatusFilter } from '../../../components/list/StatusFilter';
import { LibraryTable, RECENTLY_CHANGED_FIRST } from '../LibraryTable';
import { getCategoryName, useCategoryChoices } from './categories';

const Column = DataTable.Col<AdminResourceLink>;

export function LinkListPage(): ReactElement {
  const categoryChoices = useCategoryChoices();
  return (
    <ListPage
      title="Resources"
      subtitle="Links to websites, apps and communities, and to your own group on a social network"
      createLabel="New resource"
      sort={RECENTLY_CHANGED_FIRST}
      filters={
        <>
          <SearchFilter label="Search resources" />
          <SelectFilter
            source="category"
            label="Category"
            emptyLabel="Any category"
            choices={categoryChoices}
          />
          <StatusFilter />
        </>
      }
      empty={{
        title: 'No resources yet',
        message: 'Add the places that you would point someone to after class.',
      }}
    >
      <LibraryTable>
        <Column
          source="title"
          label="Title"
          render={({ id, title, url }) => (
            <RecordLink to={`/resources/${id}`} detail={new URL(url).host}>
              {title}
            </RecordLink>
          )}
        />
        <Column
          source="category"
          label="Category"
          render={({ category }) => getCategoryName(category)}
        />
      </LibraryTable>
    </ListPage>
  );
}
