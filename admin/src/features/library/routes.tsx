import { Resource } from 'react-admin';

export const libraryRoutes = (
  <>
    <Resource name="courses" />
  </>
);
