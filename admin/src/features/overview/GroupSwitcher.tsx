import ExpandMoreRounded from '@mui/icons-material/ExpandMoreRounded';
import { Button, ListItemText, Menu, MenuItem } from '@mui/material';
import type { AdminGroup } from '@stillpond/contract/routes/admin/groups';
import { type ReactElement, useState } from 'react';

import { describeProgress, getGroupLabel } from '../teaching/groups/describeGroup';

interface GroupSwitcherProps {
  groups: AdminGroup[];
  groupId: string;
  onChange: (groupId: string) => void;
}

export function GroupSwitcher({ groups, groupId, onChange }: GroupSwitcherProps): ReactElement {
  const [anchor, setAnchor] = useState<HTMLElement | null>(null);
  return (
    <>
      <Button
        endIcon={<ExpandMoreRounded />}
        aria-haspopup="menu"
        aria-expanded={anchor !== null}
        onClick={(event) => setAnchor(event.currentTarget)}
      >
        Switch group
      </Button>
      <Menu
        open={anchor !== null}
        anchorEl={anchor}
        onClose={() => setAnchor(null)}
        slotProps={{ list: { 'aria-label': 'Groups' } }}
      >
        {groups.toReversed().map((group) => (
          <MenuItem
            key={group.id}
            role="menuitemradio"
            aria-checked={group.id === groupId}
            selected={group.id === groupId}
            onClick={() => {
              onChange(group.id);
              setAnchor(null);
            }}
            sx={{ maxWidth: 420, whiteSpace: 'normal' }}
          >
            <ListItemText
              primary={getGroupLabel(group)}
              secondary={`${group.courseName} · ${describeProgress(group)}`}
            />
          </MenuItem>
        ))}
      </Menu>
    </>
  );
}
