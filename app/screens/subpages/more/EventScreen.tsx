import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Subpage } from '../../../components/common/layout/Subpage';
import { UnavailableState } from '../../../components/content/UnavailableState';
import { EventDetails } from '../../../components/tabs/more/EventDetails';
import { useContentStore } from '../../../stores/contentStore';
import type { RootScreenProps } from '../../../types/navigation/root';

export function EventScreen({ route }: RootScreenProps<'Event'>): ReactElement {
  const { t } = useTranslation('more');
  const { eventId } = route.params;
  const event = useContentStore((state) => state.events.find(({ id }) => id === eventId));

  return (
    <Subpage title={t('events.screenTitle')}>
      {event ? <EventDetails event={event} /> : <UnavailableState />}
    </Subpage>
  );
}
