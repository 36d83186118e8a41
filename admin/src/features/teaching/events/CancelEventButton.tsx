import type { ButtonProps } from '@mui/material';
import { type AdminEvent, eventRoutes } from '@stillpond/contract/routes/admin/events';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { BooleanInput } from 'react-admin';

import { useRouteMutation } from '../../../api/routeHooks';
import { DialogButton } from '../../../components/DialogButton';
import { FormDialog } from '../../../components/form/FormDialog';
import { ParagraphInput } from '../../../components/form/ParagraphInput';
import { useFinishEditing } from '../../../components/form/useFinishEditing';
import { getGroupPath } from '../groups/useGroups';

/** Renders nothing unless a group is expecting the event. */
export function CancelEventButton({
  event,
  ...buttonProps
}: { event: AdminEvent } & ButtonProps): ReactElement | null {
  const { groupId, classWeek, status, endsAt } = event;
  if (!groupId || status !== 'published' || dayjs().isAfter(endsAt)) {
    return null;
  }
  return (
    <DialogButton
      {...buttonProps}
      renderDialog={(close) => <CancelDialog event={event} groupId={groupId} onClose={close} />}
    >
      {classWeek ? 'Cancel class' : 'Cancel event'}
    </DialogButton>
  );
}

interface CancelDialogProps {
  event: AdminEvent;
  groupId: string;
  onClose: () => void;
}

function CancelDialog({ event, groupId, onClose }: CancelDialogProps): ReactElement {
  const { id, version, title, startsAt, classWeek } = event;
  const finishEditing = useFinishEditing();
  const { mutateAsync: cancelEvent } = useRouteMutation(eventRoutes.cancel);
  const noticeText = `${title} on ${dayjs(startsAt).format('dddd D MMMM')} is cancelled. We are sorry for the change.`;
  return (
    <FormDialog
      title={`Cancel “${title}”?`}
      submitLabel="Cancel it and post the notice"
      cancelLabel="Keep it"
      schema={eventRoutes.cancel.body}
      defaultValues={{ noticeText, postpones: classWeek !== null }}
      onSubmit={async (fields) => {
        await cancelEvent({ params: { id }, body: { ...fields, version } });
        onClose();
        finishEditing('Cancelled, and your notice is posted.', getGroupPath(groupId));
      }}
      onClose={onClose}
    >
      <ParagraphInput
        source="noticeText"
        label="Notice to the group"
        helperText="People see it when they next open the app. If time is short, tell them in your usual way too."
      />
      {classWeek && (
        <BooleanInput
          source="postpones"
          label="Teach it next time, and finish the course a week later"
          helperText="Turn this off to drop the class and keep the other dates."
        />
      )}
    </FormDialog>
  );
}
