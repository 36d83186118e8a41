import type { Note } from '@stillpond/contract/records/personal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { saveConflictAsNote } from '../../../../stores/journal/noteEditing';
import type { Conflict } from '../../../../types/records';
import { showToast } from '../../../../utils/toast';
import { TextLink } from '../../../common/buttons/TextLink';

export function KeepBothLink({ conflict }: { conflict: Conflict<Note> }): ReactElement {
  const { t } = useTranslation('journal');
  const keepBoth = useAsyncAction('saveConflictAsNote', async () => {
    await saveConflictAsNote(conflict);
    showToast(t('conflicts.keptBoth'));
  });

  return <TextLink align="center" label={t('conflicts.keepBoth')} onPress={keepBoth.run} />;
}
