import { Resource } from 'react-admin';

export const communityRoutes = (
  <>
    <Resource name="inbox" />
  </>
);
