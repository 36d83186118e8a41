import { Box, Tab, Tabs } from '@mui/material';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Badge } from '../../../../components/Badge';
import { Companion } from '../../../../components/Companion';
import { RADIUS } from '../../../../theme/radius';

interface WeekTabsProps {
  weekCount: number;
  plannedCount: number;
  hasError: (index: number) => boolean;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A tab for each week, drawn as the app's stepping stones with the mascot on the selected one. */
export function WeekTabs({
  weekCount,
  plannedCount,
  hasError,
  selectedIndex,
  onSelect,
}: WeekTabsProps): ReactElement {
  function describeWeek(index: number): string {
    if (hasError(index)) {
      return `Week ${index + 1}, please check`;
    }
    return index < plannedCount ? `Week ${index + 1}` : `Week ${index + 1}, not planned`;
  }

  return (
    <Tabs
      aria-label="Weeks"
      variant="fullWidth"
      selectionFollowsFocus
      value={selectedIndex}
      onChange={(_event, index: number) => onSelect(index)}
      slotProps={{ indicator: { hidden: true } }}
      sx={{
        px: { sm: 1.5 },
        borderRadius: `${RADIUS.card} ${RADIUS.card} 0 0`,
        bgcolor: 'role.water',
        boxShadow: 'none',
      }}
    >
      {range(weekCount).map((index) => (
        <Tab
          key={index}
          aria-label={describeWeek(index)}
          label={
            <>
              {hasError(index) && index !== selectedIndex && (
                <Badge tone="danger">Please check</Badge>
              )}
              {index === selectedIndex && (
                <Box component="span" sx={{ zIndex: 1, mb: '-9px' }}>
                  <Companion size={48} />
                </Box>
              )}
              <WeekStone week={index + 1} isPlanned={index < plannedCount} />
            </>
          }
          sx={{
            justifyContent: 'end',
            minWidth: 0,
            height: 124,
            px: 0.5,
            pb: index % 2 === 0 ? 2.75 : 4.25,
            borderRadius: RADIUS.card,
          }}
        />
      ))}
    </Tabs>
  );
}

function WeekStone({ week, isPlanned }: { week: number; isPlanned: boolean }): ReactElement {
  return (
    <Box
      component="span"
      sx={({ palette: { role } }) => ({
        display: 'grid',
        placeItems: 'center',
        flexShrink: 0,
        width: '84%',
        maxWidth: 76,
        height: 32,
        borderRadius: '50%',
        ...(isPlanned
          ? {
              color: role.onAccent,
              bgcolor: role.stone,
              boxShadow: `0 6px ${role.stoneShade}, 0 7px 0 5px ${role.water}, 0 7px 0 6.5px ${role.ripple}`,
            }
          : { color: role.text, border: `1.5px dashed ${role.mutedText}` }),
      })}
    >
      {week}
    </Box>
  );
}
