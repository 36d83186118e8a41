import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { setNotesBackup, useNotesBackupStore } from '../../stores/notesBackupStore';
import { SwitchRow } from '../common/rows/SwitchRow';

export function NotesBackupSwitch(): ReactElement {
  const { t } = useTranslation('sync');
  const isNotesBackupOn = useNotesBackupStore((state) => state.isEnabled);
  const change = useAsyncAction('setNotesBackup', setNotesBackup);

  return (
    <SwitchRow
      label={t('notesSwitch.label')}
      description={t(isNotesBackupOn ? 'notesSwitch.on' : 'notesSwitch.off')}
      checked={isNotesBackupOn}
      onChange={change.run}
    />
  );
}
