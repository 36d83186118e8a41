import { Box } from '@mui/material';
import { type ReactElement, useEffect, useRef } from 'react';

interface AudioPlayerProps {
  label: string;
  /** A URL, or audio that the browser holds. */
  source: string | Blob;
}

export function AudioPlayer({ label, source }: AudioPlayerProps): ReactElement {
  const audioRef = useRef<HTMLAudioElement>(null);

  useEffect(() => {
    if (typeof source === 'string' || !audioRef.current) {
      return undefined;
    }
    const objectUrl = URL.createObjectURL(source);
    audioRef.current.src = objectUrl;
    return () => URL.revokeObjectURL(objectUrl);
  }, [source]);

  return (
    <Box
      component="audio"
      ref={audioRef}
      src={typeof source === 'string' ? source : undefined}
      aria-label={label}
      controls
      preload="metadata"
      sx={{ display: 'block', width: '100%', height: 44 }}
    />
  );
}
