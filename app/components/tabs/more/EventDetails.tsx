import type { CourseEvent } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addToCalendar } from '../../../services/calendarService';
import { useClockStore } from '../../../stores/clockStore';
import { formatDate } from '../../../utils/dateFormat';
import { formatEventHours, hasEventEnded } from '../../../utils/events';
import { getHostName } from '../../../utils/links';
import { Banner } from '../../common/banner/Banner';
import { Button } from '../../common/buttons/Button';
import { PageScroll } from '../../common/layout/PageScroll';
import { LinkRow } from '../../common/rows/LinkRow';
import { ListRow } from '../../common/rows/ListRow';
import { RowGroup } from '../../common/rows/RowGroup';
import { Text } from '../../common/text/Text';

export function EventDetails({ event }: { event: CourseEvent }): ReactElement {
  const { t } = useTranslation('more');
  const hasEnded = useClockStore(({ now }) => hasEventEnded(event, now));
  const { title, startsAt, endsAt, location, url, description } = event;

  function addEvent(): void {
    void addToCalendar({ title, startsAt, endsAt, location, url, notes: description });
  }

  return (
    <PageScroll>
      <Text variant="display" headingLevel={2}>
        {title}
      </Text>
      <RowGroup>
        <ListRow icon="calendar" label={formatDate(startsAt, 'full')} />
        <ListRow
          icon="time"
          label={formatEventHours(event)}
          description={t('events.timeZoneNote')}
        />
        {location ? <ListRow icon="location" label={location} /> : null}
        {url ? (
          <LinkRow
            icon="videocam"
            label={t('events.openLink')}
            description={getHostName(url)}
            url={url}
          />
        ) : null}
      </RowGroup>
      {description ? (
        <Text variant="reader" selectable>
          {description}
        </Text>
      ) : null}
      {hasEnded ? (
        <Banner message={t('events.ended')} />
      ) : (
        <Button icon="add-circle" label={t('calendar.add')} onPress={addEvent} />
      )}
    </PageScroll>
  );
}
