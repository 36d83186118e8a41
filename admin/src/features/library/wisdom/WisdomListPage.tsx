import { Button } from '@mui/material';
import type { AdminWisdomItem } from '@stillpond/contract/routes/admin/wisdom';
import { getWisdomTitle } from '@stillpond/contract/rules/wisdomTitle';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { Link } from 'react-router';

import { getMediaUrl } from '../../../api/getMediaUrl';
import { createChoices } from '../../../components/choices';
import { ListPage } from '../../../components/list/ListPage';
import { RecordLink } from '../../../components/list/RecordLink';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { SelectFilter } from '../../../components/list/SelectFilter';
import { StatusFilter } from '../../../components/list/StatusFilter';
import { formatDay } from '../../../utils/format';
import { LibraryTable, RECENTLY_CHANGED_FIRST } from '../LibraryTable';
import { TYPE_LABELS } from './WisdomFields';

const Column = DataTable.Col<AdminWisdomItem>;

export function WisdomListPage(): ReactElement {
  return (
    <ListPage
      title="Wisdom"
      subtitle="Quotes, poems and photos. The app shows one each day."
      actions={
        <Button component={Link} to="/wisdom/upload" variant="outlined">
          Upload photos
        </Button>
      }
      createLabel="New item"
      sort={RECENTLY_CHANGED_FIRST}
      filters={
        <>
          <SearchFilter label="Search wisdom" />
          <SelectFilter
            source="type"
            label="Kind"
            emptyLabel="Any kind"
            choices={createChoices(TYPE_LABELS)}
          />
          <StatusFilter />
        </>
      }
      empty={{
        title: 'Nothing here yet',
        message: 'Add a line, a poem or a photo for people to carry through the day.',
      }}
    >
      <LibraryTable>
        <Column
          source="text"
          label="Begins"
          render={(item) => (
            <RecordLink
              to={`/wisdom/${item.id}`}
              imageUrl={item.imageKey && getMediaUrl(item.imageKey)}
              detail={item.attribution}
            >
              {getWisdomTitle(item)}
            </RecordLink>
          )}
        />
        <Column source="type" label="Kind" render={({ type }) => TYPE_LABELS[type]} />
        <Column
          source="showOn"
          label="Shown on"
          render={({ showOn }) => (showOn ? formatDay(showOn) : 'Any day')}
        />
      </LibraryTable>
    </ListPage>
  );
}
