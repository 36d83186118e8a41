import { Resource } from 'react-admin';
import { Route } from 'react-router';

import { CodeCreatePage, CodeEditPage } from './codes/codeFormPages';
import { CodeListPage } from './codes/CodeListPage';
import { EventCreatePage, EventEditPage } from './events/eventFormPages';
import { EventListPage } from './events/EventListPage';
import { GroupCopyPage, GroupCreatePage, GroupEditPage } from './groups/groupFormPages';
import { GroupListPage } from './groups/GroupListPage';
import { GroupPage } from './groups/GroupPage';
import { InvitationPage } from './invitation/InvitationPage';
import { NoticeCreatePage, NoticeEditPage } from './notices/noticeFormPages';
import { NoticeListPage } from './notices/NoticeListPage';

export const teachingRoutes = (
  <>
    <Resource
      name="groups"
      list={GroupListPage}
      create={GroupCreatePage}
      show={GroupPage}
      edit={GroupEditPage}
    >
      <Route path=":id/copy" element={<GroupCopyPage />} />
    </Resource>
    <Resource name="codes" list={CodeListPage} create={CodeCreatePage} edit={CodeEditPage}>
      <Route path=":id/invitation" element={<InvitationPage />} />
    </Resource>
    <Resource
      name="notices"
      list={NoticeListPage}
      create={NoticeCreatePage}
      edit={NoticeEditPage}
    />
    <Resource name="events" list={EventListPage} create={EventCreatePage} edit={EventEditPage} />
  </>
);
