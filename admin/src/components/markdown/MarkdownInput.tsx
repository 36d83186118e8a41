import { Box, FormControl, FormHelperText, FormLabel, OutlinedInput } from '@mui/material';
import {
  lazy,
  type ReactElement,
  type ReactNode,
  Suspense,
  type UIEvent,
  useDeferredValue,
  useId,
  useRef,
} from 'react';
import { useController } from 'react-hook-form';

import { PhonePreview } from '../PhonePreview';
import { MarkdownToolbar } from './MarkdownToolbar';

const MarkdownText = lazy(async () => ({ default: (await import('./MarkdownText')).MarkdownText }));

interface MarkdownInputProps {
  source: string;
  label: string;
  /** Shown in the preview above the text. */
  previewHeader?: ReactNode;
  /** Shown in the preview below the text. */
  previewFooter?: ReactNode;
}

/** A Markdown field with a formatting toolbar, beside a live phone-sized preview. */
export function MarkdownInput({
  source,
  label,
  previewHeader,
  previewFooter,
}: MarkdownInputProps): ReactElement {
  const inputId = useId();
  const helperId = useId();
  const { field, fieldState } = useController<Record<string, string>>({ name: source });
  const { ref, ...inputProps } = field;
  const previewText = useDeferredValue(inputProps.value);
  const previewRef = useRef<HTMLDivElement>(null);

  function syncPreviewScroll({ currentTarget: textarea }: UIEvent): void {
    const preview = previewRef.current;
    const fraction = textarea.scrollTop / (textarea.scrollHeight - textarea.clientHeight);
    preview?.scrollTo({ top: fraction * (preview.scrollHeight - preview.clientHeight) });
  }

  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'center', gap: 3 }}>
      <FormControl error={fieldState.invalid} sx={{ flex: '1 1 340px' }}>
        <FormLabel htmlFor={inputId}>{label}</FormLabel>
        <MarkdownToolbar textareaId={inputId} />
        <OutlinedInput
          {...inputProps}
          id={inputId}
          inputRef={ref}
          multiline
          rows={20}
          inputProps={{ onScroll: syncPreviewScroll }}
          aria-describedby={helperId}
          sx={{ lineHeight: 1.6 }}
        />
        <FormHelperText id={helperId}>
          {fieldState.error?.message ??
            'Select some words, then use the buttons above. Leave an empty line between paragraphs.'}
        </FormHelperText>
      </FormControl>
      <PhonePreview label={label} scrollAreaRef={previewRef}>
        {previewHeader}
        <Suspense>
          <MarkdownText markdown={previewText} />
        </Suspense>
        {previewFooter}
      </PhonePreview>
    </Box>
  );
}
