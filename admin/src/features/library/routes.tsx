import { lazy } from 'react';
import { Resource } from 'react-admin';
import { Route } from 'react-router';

import { BlogCreatePage, BlogEditPage } from './blog/blogFormPages';
import { BlogListPage } from './blog/BlogListPage';
import { CourseCreatePage } from './courses/CourseCreatePage';
import { CourseListPage } from './courses/CourseListPage';
import { LinkCreatePage, LinkEditPage } from './links/linkFormPages';
import { LinkListPage } from './links/LinkListPage';
import { ReadingCreatePage, ReadingEditPage } from './readings/readingFormPages';
import { ReadingListPage } from './readings/ReadingListPage';
import { TrackEditPage } from './tracks/TrackEditPage';
import { TrackListPage } from './tracks/TrackListPage';
import { TrackUploadPage } from './tracks/TrackUploadPage';
import { PhotoUploadPage } from './wisdom/PhotoUploadPage';
import { WisdomCreatePage, WisdomEditPage } from './wisdom/wisdomFormPages';
import { WisdomListPage } from './wisdom/WisdomListPage';

const CourseEditPage = lazy(async () => ({
  default: (await import('./courses/CourseEditPage')).CourseEditPage,
}));
const RecorderPage = lazy(async () => ({
  default: (await import('../recorder/RecorderPage')).RecorderPage,
}));

export const libraryRoutes = (
  <>
    <Resource
      name="courses"
      list={CourseListPage}
      create={CourseCreatePage}
      edit={CourseEditPage}
    />
    <Resource name="tracks" list={TrackListPage} create={TrackUploadPage} edit={TrackEditPage}>
      <Route path=":id?/record" element={<RecorderPage />} />
    </Resource>
    <Resource
      name="readings"
      list={ReadingListPage}
      create={ReadingCreatePage}
      edit={ReadingEditPage}
    />
    <Resource name="blog" list={BlogListPage} create={BlogCreatePage} edit={BlogEditPage} />
    <Resource name="wisdom" list={WisdomListPage} create={WisdomCreatePage} edit={WisdomEditPage}>
      <Route path="upload" element={<PhotoUploadPage />} />
    </Resource>
    <Resource name="resources" list={LinkListPage} create={LinkCreatePage} edit={LinkEditPage} />
  </>
);
