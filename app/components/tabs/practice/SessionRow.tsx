import { useNavigation } from '@react-navigation/native';
import type { PracticeSession } from '@stillpond/contract/records/personal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../hooks/useToday';
import { useSettingsStore } from '../../../stores/settingsStore';
import { formatRelativeDay } from '../../../utils/dateFormat';
import { formatDuration } from '../../../utils/durationFormat';
import { getSessionTitle } from '../../../utils/practice/practiceSession';
import { Icon } from '../../common/icon/Icon';
import { ListRow } from '../../common/rows/ListRow';

export const SessionRow = memo(function SessionRow({
  session,
}: {
  session: PracticeSession;
}): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const today = useToday();
  const hideNumbers = useSettingsStore((settings) => settings.hideNumbers);
  const details = [
    formatRelativeDay(session.date, today),
    ...(hideNumbers ? [] : [formatDuration(session.listenedSec)]),
    t(session.completed ? 'history.completed' : 'history.partial'),
  ];

  return (
    <ListRow
      leading={
        session.completed ? (
          <Icon name="checkmark-circle" size={26} color="done" />
        ) : (
          <Icon name="contrast" size={26} color="outline" />
        )
      }
      label={getSessionTitle(session)}
      description={details.join(' · ')}
      onPress={() => navigation.navigate('SessionEditor', { sessionId: session.id })}
    />
  );
});
