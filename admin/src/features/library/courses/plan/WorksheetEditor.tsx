import {
  Checkbox,
  FormControlLabel,
  FormHelperText,
  FormLabel,
  Switch,
  TextField,
} from '@mui/material';
import type { Worksheet } from '@stillpond/contract/records/course';
import { type ReactElement, useState } from 'react';

import { TextListEditor } from '../../../../components/form/TextListEditor';
import { useErrorProps } from '../../../../components/form/useErrorProps';

const NEW_WORKSHEET: Worksheet = { kind: 'record', title: '', introduction: '', prompts: [''] };

interface WorksheetProps<Value> {
  /** The worksheet's path in the form. */
  path: string;
  worksheet: Value;
  onChange: (worksheet: Value) => void;
}

export function WorksheetEditor({
  path,
  worksheet,
  onChange,
}: WorksheetProps<Worksheet | null>): ReactElement {
  // Switching the worksheet off and on again restores its text.
  const [removedWorksheet, setRemovedWorksheet] = useState(NEW_WORKSHEET);

  function toggleWorksheet(): void {
    if (worksheet) {
      setRemovedWorksheet(worksheet);
    }
    onChange(worksheet ? null : removedWorksheet);
  }

  return (
    <>
      <FormControlLabel
        label="This week has a worksheet"
        control={<Switch checked={worksheet !== null} onChange={toggleWorksheet} />}
        sx={{ alignSelf: 'start' }}
      />
      {worksheet && <WorksheetFields path={path} worksheet={worksheet} onChange={onChange} />}
    </>
  );
}

function WorksheetFields({ path, worksheet, onChange }: WorksheetProps<Worksheet>): ReactElement {
  const getErrorProps = useErrorProps();
  return (
    <>
      <TextField
        label="Worksheet title"
        value={worksheet.title}
        onChange={(event) => onChange({ ...worksheet, title: event.target.value })}
        {...getErrorProps(`${path}.title`)}
      />
      <TextField
        label="Introduction"
        multiline
        minRows={2}
        value={worksheet.introduction}
        onChange={(event) => onChange({ ...worksheet, introduction: event.target.value })}
        {...getErrorProps(`${path}.introduction`)}
      />
      <div>
        <FormLabel component="div">Questions</FormLabel>
        <TextListEditor
          path={`${path}.prompts`}
          itemName="question"
          items={worksheet.prompts}
          onChange={(prompts) => onChange({ ...worksheet, prompts })}
        />
        <FormHelperText error>{getErrorProps(`${path}.prompts`).helperText}</FormHelperText>
      </div>
      <FormControlLabel
        label="This is an action plan: show people their answers on the “Need help now?” screen"
        control={
          <Checkbox
            checked={worksheet.kind === 'actionPlan'}
            onChange={(_event, isChecked) =>
              onChange({ ...worksheet, kind: isChecked ? 'actionPlan' : 'record' })
            }
          />
        }
      />
    </>
  );
}
