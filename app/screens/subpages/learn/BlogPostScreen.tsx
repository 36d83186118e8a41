import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/card/Card';
import { Subpage } from '../../../components/common/layout/Subpage';
import { SectionHeading } from '../../../components/common/text/SectionHeading';
import { Text } from '../../../components/common/text/Text';
import { UnavailableState } from '../../../components/content/UnavailableState';
import { ArticleReader } from '../../../components/tabs/learn/ArticleReader';
import { PracticeChecklist } from '../../../components/tabs/learn/PracticeChecklist';
import { useContentStore } from '../../../stores/contentStore';
import type { RootScreenProps } from '../../../types/navigation/root';

export function BlogPostScreen({ route }: RootScreenProps<'BlogPost'>): ReactElement {
  const { t } = useTranslation('learn');
  const post = useContentStore((state) => state.blog.find(({ id }) => id === route.params.postId));

  return (
    <Subpage title={t('blog.screenTitle')}>
      {post ? (
        <ArticleReader article={{ ...post, courseIds: [post.courseId] }}>
          {post.practices.length > 0 && (
            <Card tone="sunken">
              <SectionHeading title={t('blog.checklistTitle')} />
              <Text variant="small" color="textMuted">
                {t('blog.checklistHint')}
              </Text>
              <PracticeChecklist post={post} />
            </Card>
          )}
        </ArticleReader>
      ) : (
        <UnavailableState />
      )}
    </Subpage>
  );
}
