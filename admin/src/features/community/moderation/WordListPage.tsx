import { Chip, Stack } from '@mui/material';
import { type ListedWord, wordListRoutes } from '@stillpond/contract/routes/admin/moderation';
import type { ReactElement } from 'react';

import { useRouteMutation, useRouteQuery } from '../../../api/routeHooks';
import { DialogButton } from '../../../components/DialogButton';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorAlert } from '../../../components/ErrorAlert';
import { FormDialog } from '../../../components/form/FormDialog';
import { ParagraphInput } from '../../../components/form/ParagraphInput';
import { QueryResult } from '../../../components/QueryResult';
import { SectionCard } from '../../../components/SectionCard';
import { useStaffIdentity } from '../../auth/useStaffIdentity';
import { ModerationPage } from './ModerationPage';

export function WordListPage(): ReactElement {
  const query = useRouteQuery(wordListRoutes.list, {});
  const isOwner = useStaffIdentity()?.role === 'owner';
  const addButton = (
    <DialogButton variant="contained" renderDialog={(close) => <AddWordsDialog onClose={close} />}>
      Add words
    </DialogButton>
  );
  return (
    <ModerationPage
      path="/reports/words"
      subtitle="A post that uses a listed word stays hidden until you have read it"
    >
      <SectionCard
        title="Words and phrases"
        description="Whole words match, whatever their capitals or accents. Only an owner can change the list."
        actions={isOwner && addButton}
      >
        <QueryResult query={query}>
          {({ items }) => <WordChips words={items} canRemove={isOwner} />}
        </QueryResult>
      </SectionCard>
    </ModerationPage>
  );
}

function WordChips({
  words,
  canRemove,
}: {
  words: ListedWord[];
  canRemove: boolean;
}): ReactElement {
  const { mutate: removeWord, error } = useRouteMutation(wordListRoutes.remove);
  if (words.length === 0) {
    return (
      <EmptyState
        title="The list is empty"
        message="Good entries are insults, sales phrases, and anything that you would like to read first."
      />
    );
  }
  return (
    <>
      <ErrorAlert error={error} />
      <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap' }}>
        {words.map(({ id, word }) => {
          const onRemove = (): void => removeWord({ params: { id } });
          const removalProps = {
            'aria-label': `Remove ${word}`,
            onClick: onRemove,
            onDelete: onRemove,
          };
          return <Chip key={id} label={word} {...(canRemove && removalProps)} />;
        })}
      </Stack>
    </>
  );
}

function AddWordsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { mutateAsync: addWords } = useRouteMutation(wordListRoutes.add, 'Added.');
  return (
    <FormDialog
      title="Add words"
      submitLabel="Add to the list"
      schema={wordListRoutes.add.body}
      onSubmit={(body) => addWords({ body }).then(onClose)}
      onClose={onClose}
    >
      <ParagraphInput
        source="words"
        label="Words or phrases"
        helperText="Separate them with commas or new lines. They apply to new posts and edits."
        minRows={5}
        maxRows={12}
      />
    </FormDialog>
  );
}
