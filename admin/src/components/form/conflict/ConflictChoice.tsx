import { Box, FormControl, FormControlLabel, FormLabel, Radio, RadioGroup } from '@mui/material';
import { type ReactElement, type ReactNode, useId } from 'react';

import { RADIUS } from '../../../theme/radius';
import { FieldRow } from '../FieldRow';
import type { Resolution } from './mergeEdits';

interface ConflictChoiceProps {
  label: string;
  localContent: ReactNode;
  remoteContent: ReactNode;
  canKeepBoth: boolean;
  value: Resolution | null;
  onChange: (resolution: Resolution) => void;
}

/** Shows two versions of one field side by side, as a radio group. */
export function ConflictChoice({
  label,
  localContent,
  remoteContent,
  canKeepBoth,
  value,
  onChange,
}: ConflictChoiceProps): ReactElement {
  const labelId = useId();
  return (
    <FormControl>
      <FormLabel id={labelId} sx={{ mb: 0 }}>
        {label}
      </FormLabel>
      <RadioGroup
        aria-labelledby={labelId}
        value={value}
        sx={{ flexWrap: 'nowrap' }}
        onChange={(_event, choice) => onChange(choice as Resolution)}
      >
        <FieldRow>
          <div>
            <FormControlLabel value="local" label="Keep mine" control={<Radio />} />
            <VersionPreview label={`${label}: my version`}>{localContent}</VersionPreview>
          </div>
          <div>
            <FormControlLabel value="remote" label="Keep theirs" control={<Radio />} />
            <VersionPreview label={`${label}: their version`}>{remoteContent}</VersionPreview>
          </div>
        </FieldRow>
        {canKeepBoth && (
          <FormControlLabel
            value="both"
            label="Keep both, with theirs after mine"
            control={<Radio />}
          />
        )}
      </RadioGroup>
    </FormControl>
  );
}

function VersionPreview({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Box
      role="group"
      aria-label={label}
      tabIndex={0}
      sx={{
        maxHeight: 240,
        p: 1.5,
        overflowY: 'auto',
        borderRadius: RADIUS.control,
        bgcolor: 'role.page',
        whiteSpace: 'pre-wrap',
        overflowWrap: 'anywhere',
      }}
    >
      {children}
    </Box>
  );
}
