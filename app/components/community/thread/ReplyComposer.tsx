import { LIMITS } from '@stillpond/contract/limits';
import type { Reply } from '@stillpond/contract/records/community';
import { replyRoutes } from '@stillpond/contract/routes/community';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '../../../constants/spacing';
import { useDraftForm } from '../../../hooks/community/useDraftForm';
import { createReply } from '../../../services/communityService';
import { guardRequest } from '../../../stores/community/memberAccess';
import { useSessionStore } from '../../../stores/sessionStore';
import { IconButton } from '../../common/buttons/IconButton';
import { BareTextInput } from '../../common/fields/BareTextInput';
import { CharacterCounter } from '../../common/fields/CharacterCounter';
import { FieldFrame } from '../../common/fields/FieldFrame';
import { useFieldStyles } from '../../common/fields/useFieldStyles';
import { DraftNotices } from '../drafts/DraftNotices';

interface ReplyComposerProps {
  threadId: string;
  replies: Reply[];
  onSent: (reply: Reply) => void;
}

export function ReplyComposer({ threadId, replies, onSent }: ReplyComposerProps): ReactElement {
  const { t } = useTranslation('community');
  const fieldStyles = useFieldStyles();
  const name = useSessionStore(({ member }) => member?.displayName ?? '');
  const { form, submission, ...draft } = useDraftForm({
    draftKey: `reply/${threadId}`,
    schema: replyRoutes.create.body,
    pristineValues: { body: '' },
    sentRecords: replies,
    send: (values) => guardRequest(createReply(threadId, values)).then(onSent),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const isEmpty = field.value.trim() === '';
  const error = isEmpty ? undefined : (fieldState.error?.message ?? submission.errorMessage);
  const label = t('thread.replyLabel', { name });

  return (
    <>
      <DraftNotices draft={draft} />
      <FieldFrame label={label} error={error}>
        <View style={styles.row}>
          <BareTextInput
            aria-label={label}
            multiline
            readOnly={submission.isSubmitting}
            value={field.value}
            onChangeText={field.onChange}
            style={[fieldStyles.box, styles.input]}
          />
          <IconButton
            icon="arrow-up"
            variant="primary"
            size={CONTROL_HEIGHT}
            label={t('thread.sendReply')}
            loading={submission.isSubmitting}
            disabled={isEmpty}
            onPress={submission.submit}
          />
        </View>
        <CharacterCounter length={field.value.length} limit={LIMITS.postLength} />
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: { flex: 1, maxHeight: 140 },
});
