import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/buttons/Button';
import { ButtonRow } from '../../../components/common/buttons/ButtonRow';
import { MoodPicker } from '../../../components/common/fields/MoodPicker';
import { IconLabel } from '../../../components/common/text/IconLabel';
import { SectionHeading } from '../../../components/common/text/SectionHeading';
import { FinishPage } from '../../../components/tabs/practice/FinishPage';
import { useSessionMood } from '../../../hooks/practice/useSessionMood';
import { useRecord } from '../../../hooks/useRecords';
import { practiceSessionStore } from '../../../stores/recordStores';
import type { RootScreenProps } from '../../../types/navigation/root';

export function PracticeFinishedScreen({
  navigation,
  route,
}: RootScreenProps<'PracticeFinished'>): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const { sessionId } = route.params;
  const { record: session } = useRecord(practiceSessionStore, sessionId);
  const { mood, toggleMood } = useSessionMood(sessionId);

  return (
    <FinishPage listenedSec={session?.listenedSec}>
      <SectionHeading
        title={t('finish.mood')}
        trailing={
          mood !== null && (
            <IconLabel icon="checkmark-circle" iconColor="done" label={t('finish.moodSaved')} />
          )
        }
      />
      <MoodPicker label={t('finish.mood')} value={mood} onChange={toggleMood} />
      <Button
        label={t('finish.addNote')}
        onPress={() => navigation.navigate('NoteEditor', { noteId: sessionId, sessionId })}
      />
      <ButtonRow>
        <Button
          variant="soft"
          label={t('finish.review')}
          onPress={() => navigation.navigate('ReviewForm')}
        />
        <Button
          variant="neutral"
          label={t('common:actions.done')}
          onPress={() => navigation.goBack()}
        />
      </ButtonRow>
    </FinishPage>
  );
}
