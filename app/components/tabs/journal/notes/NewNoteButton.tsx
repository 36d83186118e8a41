import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../common/buttons/IconButton';

export function NewNoteButton(): ReactElement {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="create"
      variant="primary"
      label={t('notes.new')}
      onPress={() => navigation.navigate('NoteEditor')}
    />
  );
}
