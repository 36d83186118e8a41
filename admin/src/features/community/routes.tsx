import { CustomRoutes, Resource } from 'react-admin';
import { Route } from 'react-router';

import { InboxPage } from './inbox/InboxPage';
import { MessagePage } from './inbox/MessagePage';
import { QueuePage } from './moderation/QueuePage';
import { SuspensionsPage } from './moderation/SuspensionsPage';
import { WordListPage } from './moderation/WordListPage';
import { ThreadListPage } from './threads/ThreadListPage';
import { ThreadPage } from './threads/ThreadPage';

export const communityRoutes = (
  <>
    <Resource name="inbox" list={<InboxPage status="open" />} edit={MessagePage} />
    <Resource name="reports" list={QueuePage} />
    <Resource name="threads" list={ThreadListPage} edit={ThreadPage} />
    <CustomRoutes>
      <Route path="/inbox/answered" element={<InboxPage status="answered" />} />
      <Route path="/inbox/closed" element={<InboxPage status="closed" />} />
      <Route path="/reports/suspensions" element={<SuspensionsPage />} />
      <Route path="/reports/words" element={<WordListPage />} />
    </CustomRoutes>
  </>
);
