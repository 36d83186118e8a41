import { useNavigation } from '@react-navigation/native';
import { selectWisdomForDay } from '@stillpond/contract/rules/wisdom';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { useToday } from '../../../hooks/useToday';
import { useClockStore } from '../../../stores/clockStore';
import { useContentStore } from '../../../stores/contentStore';
import type { CurrentCourse } from '../../../utils/currentCourse';
import { findNextEvent } from '../../../utils/events';
import { listPostsSoFar } from '../../../utils/weekPlan';
import { Card } from '../../common/card/Card';
import { Text } from '../../common/text/Text';
import { DailyWisdomCard } from '../learn/DailyWisdomCard';
import { NextEventCard } from '../more/NextEventCard';

/** Today's wisdom item, the latest post and the next event. */
export function HomeHighlights({ current }: { current: CurrentCourse }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const today = useToday();
  const wisdomItem = useContentStore((content) => selectWisdomForDay(content.wisdom, today));
  const post = useContentStore((content) => listPostsSoFar(current, content.blog)[0]);
  const events = useContentStore((content) => content.events);
  const nextEvent = useClockStore(({ now }) => findNextEvent(events, now));

  return (
    <>
      {wisdomItem && <DailyWisdomCard item={wisdomItem} />}
      <View style={styles.tiles}>
        {post && (
          <Card
            onPress={() => navigation.navigate('BlogPost', { postId: post.id })}
            style={styles.tile}
          >
            <Text variant="small" color="textMuted">
              {t(post.week === current.position.week ? 'post.thisWeek' : 'post.latest')}
            </Text>
            <Text variant="smallStrong">{post.title}</Text>
          </Card>
        )}
        {nextEvent && <NextEventCard event={nextEvent} style={styles.tile} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
