import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageSectionList } from '../../../components/common/layout/PageSectionList';
import { Subpage } from '../../../components/common/layout/Subpage';
import { EmptyState } from '../../../components/common/states/EmptyState';
import { UnderlineTabs } from '../../../components/common/tabs/UnderlineTabs';
import { ContentGate } from '../../../components/content/ContentGate';
import { RefreshButton } from '../../../components/content/RefreshButton';
import { EventCard } from '../../../components/tabs/more/EventCard';
import { useClockStore } from '../../../stores/clockStore';
import { useContentStore } from '../../../stores/contentStore';
import { formatDate } from '../../../utils/dateFormat';
import { listPastEvents, listUpcomingEvents } from '../../../utils/events';
import { groupIntoSections } from '../../../utils/sections';

const PERIODS = ['upcoming', 'past'] as const;

export function EventsScreen(): ReactElement {
  const { t } = useTranslation('more');
  const events = useContentStore((state) => state.events);
  const now = useClockStore((state) => state.now);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const months = useMemo(() => {
    const listEvents = period === 'upcoming' ? listUpcomingEvents : listPastEvents;
    return groupIntoSections(listEvents(events, now), (event) =>
      formatDate(event.startsAt, 'month'),
    );
  }, [events, now, period]);

  return (
    <Subpage title={t('events.title')} action={<RefreshButton />}>
      <UnderlineTabs
        label={t('events.title')}
        options={PERIODS.map((value) => ({ value, label: t(`events.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <ContentGate list="events">
        {(refreshProps) => (
          <PageSectionList
            key={period}
            sections={months}
            renderItem={(event) => <EventCard event={event} />}
            emptyState={
              <EmptyState
                icon="calendar"
                title={t(`events.${period}EmptyTitle`)}
                message={t(`events.${period}EmptyMessage`)}
              />
            }
            {...refreshProps}
          />
        )}
      </ContentGate>
    </Subpage>
  );
}
