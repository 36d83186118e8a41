import type { TrackCover } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';

import type { Article } from '../../../types/article';
import { Cover } from '../../art/Cover';
import { TileCard } from '../../common/card/TileCard';
import { Text } from '../../common/text/Text';
import { WeekBadge } from '../../content/WeekBadge';
import { ReadingTime } from './ReadingTime';

/** Articles have no cover of their own, so they take turns with those that suit any subject. */
const ARTICLE_COVERS: TrackCover[] = [
  'walking',
  'awareness',
  'movement',
  'grounding',
  'breath',
  'sounds',
  'night',
  'kindness',
];

interface ArticleCardProps {
  article: Article;
  coverIndex: number;
  onPress: () => void;
}

export function ArticleCard({ article, coverIndex, onPress }: ArticleCardProps): ReactElement {
  const cover = ARTICLE_COVERS[coverIndex % ARTICLE_COVERS.length] ?? 'awareness';

  return (
    <TileCard tile={<Cover cover={cover} />} onPress={onPress}>
      <WeekBadge week={article.week} courseIds={article.courseIds} />
      <Text variant="bodyStrong">{article.title}</Text>
      <ReadingTime markdown={article.bodyMarkdown} />
    </TileCard>
  );
}
