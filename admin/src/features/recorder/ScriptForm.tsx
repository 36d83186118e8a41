import { getTranscript } from '@stillpond/contract/audio/script';
import { scriptSchema } from '@stillpond/contract/routes/admin/tracks';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { PageForm } from '../../components/form/PageForm';
import { SectionCard } from '../../components/SectionCard';
import { ScriptInput } from '../library/tracks/ScriptInput';

const schema = z.object({
  script: scriptSchema.refine(
    (script) => getTranscript(script) !== '',
    'Please write at least one line to speak.',
  ),
});

interface ScriptFormProps {
  script: string;
  onSubmit: (script: string) => Promise<void>;
}

export function ScriptForm({ script, onSubmit }: ScriptFormProps): ReactElement {
  // Read once, so that a refetch of the track cannot replace typed text.
  const [defaultValues] = useState({ script });
  return (
    <PageForm
      schema={schema}
      defaultValues={defaultValues}
      saveLabel="Go on to recording"
      onSubmit={(values) => onSubmit(values.script)}
    >
      <SectionCard
        title="What you will say"
        description="If you reword a line later, only that line needs recording again."
      >
        <ScriptInput />
      </SectionCard>
    </PageForm>
  );
}
