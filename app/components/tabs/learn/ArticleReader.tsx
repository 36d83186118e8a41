import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import type { Article } from '../../../types/article';
import { PageScroll } from '../../common/layout/PageScroll';
import { MarkdownReader } from '../../common/markdown/MarkdownReader';
import { Text } from '../../common/text/Text';
import { WeekBadge } from '../../content/WeekBadge';
import { ReadingTime } from './ReadingTime';

interface ArticleReaderProps {
  article: Article;
  /** Follows the article's text. */
  children?: ReactNode;
}

export function ArticleReader({ article, children }: ArticleReaderProps): ReactElement {
  return (
    <PageScroll>
      <View style={styles.header}>
        <Text variant="display" headingLevel={2}>
          {article.title}
        </Text>
        <View style={styles.details}>
          <WeekBadge week={article.week} courseIds={article.courseIds} />
          <ReadingTime markdown={article.bodyMarkdown} />
        </View>
      </View>
      <MarkdownReader markdown={article.bodyMarkdown} />
      {children}
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
