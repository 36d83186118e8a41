import { Resource } from 'react-admin';

export const teachingRoutes = (
  <>
    <Resource name="groups" />
  </>
);
