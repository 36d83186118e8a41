import { Button, type ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';

interface CopyLinkButtonProps extends Pick<ButtonProps, 'size' | 'variant'> {
  url: string;
}

export function CopyLinkButton({ url, ...buttonProps }: CopyLinkButtonProps): ReactElement {
  const notify = useNotify();

  async function copyLink(): Promise<void> {
    try {
      await navigator.clipboard.writeText(url);
      notify('Copied. Paste the link into an e-mail or a message.');
    } catch {
      notify('This browser would not copy the link. You will find it on the invitation.');
    }
  }

  return (
    <Button {...buttonProps} onClick={() => void copyLink()}>
      Copy link
    </Button>
  );
}
