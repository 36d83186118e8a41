import AddRounded from '@mui/icons-material/AddRounded';
import ArrowUpwardRounded from '@mui/icons-material/ArrowUpwardRounded';
import CloseRounded from '@mui/icons-material/CloseRounded';
import { Box, Button, IconButton, Stack } from '@mui/material';
import { LIMITS } from '@stillpond/contract/limits';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { flushSync } from 'react-dom';

export interface ListEditorProps<Item> {
  /** Names one row in lower case, such as "practice". */
  itemName: string;
  items: Item[];
  newItem: Item;
  onChange: (items: Item[]) => void;
  children: (item: Item, onItemChange: (item: Item) => void, index: number) => ReactNode;
}

/** A controlled list whose rows can be added, moved and removed. */
export function ListEditor<Item>({
  itemName,
  items,
  newItem,
  onChange,
  children,
}: ListEditorProps<Item>): ReactElement {
  const listRef = useRef<HTMLDivElement>(null);

  /** Focuses the first control of the row at `focusIndex`, or the add button after the last row. */
  function changeItems(nextItems: Item[], focusIndex: number): void {
    flushSync(() => onChange(nextItems));
    listRef.current?.children[focusIndex]
      ?.querySelector<HTMLElement>('input, select, textarea, button')
      ?.focus();
  }

  return (
    <Stack ref={listRef} spacing={1.5}>
      {items.map((item, index) => (
        <Stack key={index} direction="row" sx={{ alignItems: 'start' }}>
          <Box sx={{ flex: 1, minWidth: 0, mr: 0.5 }}>
            {children(item, (changedItem) => onChange(items.with(index, changedItem)), index)}
          </Box>
          <IconButton
            title={`Move ${itemName} ${index + 1} up`}
            disabled={index === 0}
            onClick={() =>
              changeItems(items.toSpliced(index, 1).toSpliced(index - 1, 0, item), index - 1)
            }
          >
            <ArrowUpwardRounded fontSize="small" />
          </IconButton>
          <IconButton
            title={`Remove ${itemName} ${index + 1}`}
            onClick={() => changeItems(items.toSpliced(index, 1), index)}
          >
            <CloseRounded fontSize="small" />
          </IconButton>
        </Stack>
      ))}
      <div>
        <Button
          size="small"
          startIcon={<AddRounded />}
          disabled={items.length >= LIMITS.listLength}
          onClick={() => changeItems([...items, newItem], items.length)}
        >
          Add a {itemName}
        </Button>
      </div>
    </Stack>
  );
}
