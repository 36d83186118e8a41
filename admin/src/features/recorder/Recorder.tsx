import { Alert, Button } from '@mui/material';
import type { AdminTrack } from '@stillpond/contract/routes/admin/tracks';
import { type ReactElement, useMemo, useState } from 'react';

import { ConfirmButton } from '../../components/ConfirmButton';
import { Page } from '../../components/Page';
import type { StoredDraft } from './draftStorage';
import { FinishForm } from './FinishForm';
import { LineRecorder } from './LineRecorder';
import { ScriptForm } from './ScriptForm';
import { listRecorderSteps } from './steps';
import { useDraftActions } from './useDraft';

interface RecorderProps {
  /** Undefined for a new track. */
  track: AdminTrack | undefined;
  draftId: string;
  draft: StoredDraft;
}

export function Recorder({
  track,
  draftId,
  draft: { scriptEdit, takes },
}: RecorderProps): ReactElement {
  const { saveTake, saveScript, discardDraft } = useDraftActions(draftId);
  const [isEditingScript, setIsEditingScript] = useState(false);
  const trackScript = track?.script ?? '';
  const { script, baseScript } = scriptEdit ?? { script: trackScript, baseScript: trackScript };
  const steps = useMemo(() => listRecorderSteps(script, takes), [script, takes]);
  const lines = steps.filter((step) => step.type === 'speech');

  const pageProps = {
    title: track ? `Record “${track.title}”` : 'Record a new track',
    backLink: track
      ? { to: `/tracks/${track.id}`, label: 'The track' }
      : { to: '/tracks', label: 'Tracks' },
  };

  async function applyScript(editedScript: string): Promise<void> {
    await saveScript({ script: editedScript, baseScript });
    setIsEditingScript(false);
  }

  if (isEditingScript || lines.length === 0) {
    return (
      <Page {...pageProps} subtitle="First the words. You will then read them one line at a time.">
        <ScriptForm script={script} onSubmit={applyScript} />
      </Page>
    );
  }
  return (
    <Page
      {...pageProps}
      subtitle="Every take is kept in this browser, so you can stop and carry on another day."
      actions={
        <>
          <ConfirmButton
            label="Start again"
            title="Start again?"
            confirmLabel="Delete my takes"
            cancelLabel="Keep them"
            isDestructive
            onConfirm={discardDraft}
          >
            Your takes, and any words that you changed here, will be deleted from this browser.
            Nothing in the app changes.
          </ConfirmButton>
          <Button variant="outlined" onClick={() => setIsEditingScript(true)}>
            Change the words
          </Button>
        </>
      }
    >
      {baseScript !== trackScript && (
        <Alert severity="warning">
          This track’s script has been changed since you began. Saving your recording will replace
          it with the words below.
        </Alert>
      )}
      <LineRecorder key={script} steps={steps} onSaveTake={saveTake} />
      {lines.every(({ take }) => take) && (
        <FinishForm track={track} draftId={draftId} script={script} steps={steps} />
      )}
    </Page>
  );
}
