import { useNavigation } from '@react-navigation/native';
import type { CourseEvent } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatDateTime } from '../../../utils/dateFormat';
import { Card } from '../../common/card/Card';
import { Text } from '../../common/text/Text';

interface NextEventCardProps {
  event: CourseEvent;
  style?: StyleProp<ViewStyle>;
}

export function NextEventCard({ event, style }: NextEventCardProps): ReactElement {
  const { t } = useTranslation('more');
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('Event', { eventId: event.id })} style={style}>
      <Text variant="small" color="textMuted">
        {t('events.next')}
      </Text>
      <Text variant="smallStrong">{event.title}</Text>
      <Text variant="small">{formatDateTime(event.startsAt)}</Text>
    </Card>
  );
}
