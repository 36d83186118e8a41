import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NoteValues } from '../../../../utils/journal/notes';
import { FieldFrame } from '../../../common/fields/FieldFrame';
import { MoodPicker } from '../../../common/fields/MoodPicker';

/** Choosing the selected mood again clears it. */
export function MoodField({ control }: { control: Control<NoteValues> }): ReactElement {
  const { t } = useTranslation('journal');
  const { field } = useController({ control, name: 'mood' });

  return (
    <FieldFrame label={t('editor.mood')}>
      <MoodPicker
        label={t('editor.mood')}
        value={field.value}
        onChange={(mood) => field.onChange(mood === field.value ? null : mood)}
      />
    </FieldFrame>
  );
}
