import { type ReactElement, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePracticeHistory } from '../../../../hooks/practice/usePracticeHistory';
import { useToday } from '../../../../hooks/useToday';
import { formatRelativeDay, formatTime } from '../../../../utils/dateFormat';
import { joinDetails } from '../../../../utils/journal/journalText';
import type { NoteValues } from '../../../../utils/journal/notes';
import { getSessionTitle } from '../../../../utils/practice/practiceSession';
import { PickerField } from '../../../common/fields/PickerField';
import { BottomSheet } from '../../../common/overlays/BottomSheet';
import { RadioGroup } from '../../../common/rows/RadioGroup';
import { Text } from '../../../common/text/Text';

const MAX_CHOICE_COUNT = 12;

/** Offers the latest practices up to the note's date. */
export function LinkedPracticeField({ control }: { control: Control<NoteValues> }): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const today = useToday();
  const { sessions, status } = usePracticeHistory();
  const { field } = useController({ control, name: 'sessionId' });
  const noteDate = useWatch({ control, name: 'date' });
  const [isOpen, setIsOpen] = useState(false);

  const sessionChoices = sessions
    .filter(({ date }) => date <= noteDate)
    .slice(0, MAX_CHOICE_COUNT)
    .map((session) => ({
      value: session.id,
      label: getSessionTitle(session),
      description: joinDetails(
        formatRelativeDay(session.date, today),
        session.source !== 'manual' && formatTime(session.startedAt),
      ),
    }));

  function getValueText(): string {
    if (field.value === null) {
      return t('editor.noPractice');
    }
    const session = sessions.find(({ id }) => id === field.value);
    if (!session) {
      return t(status === 'ready' ? 'editor.removedPractice' : 'common:states.loading');
    }
    return joinDetails(getSessionTitle(session), formatRelativeDay(session.date, today));
  }

  function selectSession(sessionId: string | null): void {
    setIsOpen(false);
    field.onChange(sessionId);
  }

  return (
    <>
      <PickerField
        label={t('editor.practice')}
        valueText={getValueText()}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={t('editor.practice')} visible={isOpen} onClose={() => setIsOpen(false)}>
        {sessionChoices.length === 0 && <Text color="textMuted">{t('editor.noPracticeYet')}</Text>}
        <RadioGroup
          label={t('editor.practice')}
          options={[{ value: null, label: t('editor.noPractice') }, ...sessionChoices]}
          value={field.value}
          onChange={selectSession}
        />
      </BottomSheet>
    </>
  );
}
