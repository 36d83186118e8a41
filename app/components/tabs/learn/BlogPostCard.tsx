import { useNavigation } from '@react-navigation/native';
import type { BlogPost } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';

import { ArticleCard } from './ArticleCard';

export function BlogPostCard({ post }: { post: BlogPost }): ReactElement {
  const navigation = useNavigation();

  return (
    <ArticleCard
      article={{ ...post, courseIds: [post.courseId] }}
      coverIndex={post.week - 1}
      onPress={() => navigation.navigate('BlogPost', { postId: post.id })}
    />
  );
}
