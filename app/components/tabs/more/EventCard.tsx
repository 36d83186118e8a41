import { useNavigation } from '@react-navigation/native';
import type { CourseEvent } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEventHours } from '../../../utils/events';
import { TileCard } from '../../common/card/TileCard';
import { IconLabel } from '../../common/text/IconLabel';
import { Text } from '../../common/text/Text';
import { DateTile } from './DateTile';

export function EventCard({ event }: { event: CourseEvent }): ReactElement {
  const { t } = useTranslation('more');
  const navigation = useNavigation();

  return (
    <TileCard
      tile={<DateTile instant={event.startsAt} />}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    >
      <Text variant="bodyStrong">{event.title}</Text>
      <IconLabel icon="time" label={formatEventHours(event)} />
      {event.location ? <IconLabel icon="location" label={event.location} /> : null}
      {event.url && !event.location ? (
        <IconLabel icon="videocam" label={t('events.online')} />
      ) : null}
    </TileCard>
  );
}
