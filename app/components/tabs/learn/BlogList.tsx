import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentCourse } from '../../../hooks/useCurrentCourse';
import { useContentStore } from '../../../stores/contentStore';
import { groupPosts } from '../../../utils/articles';
import { SelectChip } from '../../common/chips/SelectChip';
import { FilterBar } from '../../common/layout/FilterBar';
import { PageSectionList } from '../../common/layout/PageSectionList';
import type { RefreshProps } from '../../common/layout/useRefreshControl';
import { EmptyState } from '../../common/states/EmptyState';
import { BlogPostCard } from './BlogPostCard';

export function BlogList(refreshProps: RefreshProps): ReactElement {
  const { t } = useTranslation('learn');
  const posts = useContentStore((state) => state.blog);
  const courses = useContentStore((state) => state.courses);
  const current = useCurrentCourse();
  const [chosenCourseId, setChosenCourseId] = useState<string>();
  const courseId = (courses.find(({ id }) => id === chosenCourseId) ?? current?.course)?.id;
  const sections = useMemo(() => groupPosts(posts, courseId, current), [posts, courseId, current]);

  return (
    <>
      {courses.length > 1 && (
        <FilterBar>
          <SelectChip
            label={t('blog.course')}
            options={courses.map(({ id, name }) => ({ value: id, label: name }))}
            value={courseId}
            onChange={setChosenCourseId}
          />
        </FilterBar>
      )}
      <PageSectionList
        key={courseId}
        sections={sections}
        renderItem={(post) => <BlogPostCard post={post} />}
        emptyState={
          <EmptyState
            icon="newspaper"
            title={t('blog.emptyTitle')}
            message={t('blog.emptyMessage')}
          />
        }
        {...refreshProps}
      />
    </>
  );
}
