import CheckCircleRounded from '@mui/icons-material/CheckCircleRounded';
import RadioButtonUncheckedRounded from '@mui/icons-material/RadioButtonUncheckedRounded';
import { Box, ButtonBase, Typography } from '@mui/material';
import { upperFirst } from 'es-toolkit';
import { type ReactElement, useEffect, useRef } from 'react';

import { RADIUS } from '../../theme/radius';
import { describeCue, type RecorderStep } from './steps';

const SCROLL_MARGIN = 72;

const LINE_STYLE = {
  justifyContent: 'start',
  gap: 1,
  width: '100%',
  minHeight: 44,
  p: 1,
  borderRadius: RADIUS.control,
  typography: 'body2',
  textAlign: 'left',
  '&[aria-current="true"]': { bgcolor: 'role.softAccent' },
  '&.Mui-focusVisible': { outlineOffset: -2 },
};

interface ScriptOutlineProps {
  steps: RecorderStep[];
  selectedIndex: number;
  isDisabled: boolean;
  onSelect: (lineIndex: number) => void;
}

/** The whole script, in which any line can be selected for a retake. */
export function ScriptOutline({
  steps,
  selectedIndex,
  isDisabled,
  onSelect,
}: ScriptOutlineProps): ReactElement {
  const listRef = useRef<HTMLOListElement>(null);

  // `scrollIntoView` would also scroll the page away from the record button.
  useEffect(() => {
    const selectedLine = listRef.current?.querySelector<HTMLElement>('[aria-current="true"]');
    listRef.current?.scrollTo({ top: (selectedLine?.offsetTop ?? 0) - SCROLL_MARGIN });
  }, [selectedIndex]);

  return (
    <Box
      component="ol"
      ref={listRef}
      aria-label="Script"
      tabIndex={0}
      sx={{
        position: 'relative',
        maxHeight: 380,
        m: 0,
        p: 0,
        overflowY: 'auto',
        overflowWrap: 'anywhere',
        listStyle: 'none',
      }}
    >
      {steps.map((step, stepIndex) => (
        <li key={stepIndex}>
          {step.type === 'speech' ? (
            <ButtonBase
              aria-current={step.index === selectedIndex}
              disabled={isDisabled}
              onClick={() => onSelect(step.index)}
              sx={LINE_STYLE}
            >
              {step.take ? (
                <CheckCircleRounded color="success" titleAccess="Recorded" />
              ) : (
                <RadioButtonUncheckedRounded
                  titleAccess="Not recorded"
                  sx={{ color: 'role.fieldOutline' }}
                />
              )}
              {step.text}
            </ButtonBase>
          ) : (
            <Typography
              variant="caption"
              component="p"
              color="textSecondary"
              sx={{ pl: 5, fontStyle: 'italic', fontWeight: 400 }}
            >
              {upperFirst(describeCue(step))}
            </Typography>
          )}
        </li>
      ))}
    </Box>
  );
}
