import { PUBLISH_NOW } from '@stillpond/contract/routes/admin/publishing';
import { type AdminWisdomItem, wisdomRoutes } from '@stillpond/contract/routes/admin/wisdom';
import { getWisdomTitle } from '@stillpond/contract/rules/wisdomTitle';
import type { ReactElement } from 'react';

import { getMediaUrl } from '../../../api/getMediaUrl';
import type { ConflictFields } from '../../../components/form/conflict/conflictFields';
import { CreatePage } from '../../../components/form/CreatePage';
import { EditPage } from '../../../components/form/EditPage';
import { Thumbnail } from '../../../components/list/Thumbnail';
import { WisdomFields } from './WisdomFields';

const PAGE_PROPS = { listLabel: 'Wisdom', schema: wisdomRoutes.create.body };

const CONFLICT_FIELDS: ConflictFields<AdminWisdomItem> = {
  imageKey: {
    render: ({ imageKey }) =>
      imageKey ? <Thumbnail url={getMediaUrl(imageKey)} size={160} /> : 'No photo',
  },
};

export function WisdomCreatePage(): ReactElement {
  return (
    <CreatePage
      {...PAGE_PROPS}
      title="New wisdom item"
      defaultValues={{ type: 'quote', imageKey: null, publishedAt: PUBLISH_NOW }}
    >
      <WisdomFields />
    </CreatePage>
  );
}

export function WisdomEditPage(): ReactElement {
  return (
    <EditPage<AdminWisdomItem>
      {...PAGE_PROPS}
      getTitle={getWisdomTitle}
      conflictFields={CONFLICT_FIELDS}
      deleteMessage="It will leave the app, and people’s favourites too. This cannot be undone."
    >
      <WisdomFields />
    </EditPage>
  );
}
