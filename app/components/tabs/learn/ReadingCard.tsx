import { useNavigation } from '@react-navigation/native';
import type { Reading } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';

import { ArticleCard } from './ArticleCard';

interface ReadingCardProps {
  reading: Reading;
  /** The card's position in its list, which selects its cover. */
  index: number;
}

export function ReadingCard({ reading, index }: ReadingCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ArticleCard
      article={reading}
      coverIndex={index}
      onPress={() => navigation.navigate('Reading', { readingId: reading.id })}
    />
  );
}
