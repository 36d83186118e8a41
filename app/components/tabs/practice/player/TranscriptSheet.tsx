import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentRefresh } from '../../../../hooks/useContentRefresh';
import { reportError } from '../../../../services/crashService';
import { loadTranscript, useContentStore } from '../../../../stores/contentStore';
import { BottomSheet } from '../../../common/overlays/BottomSheet';
import { LoadGate } from '../../../common/states/LoadGate';
import { Text } from '../../../common/text/Text';

interface TranscriptSheetProps {
  trackId: string;
  visible: boolean;
  onClose: () => void;
}

/** Null while it is being read. Empty for a track that has none. */
function useTranscript(trackId: string): string | null {
  const version = useContentStore((state) => state.versions.transcripts);
  const [transcript, setTranscript] = useState<string | null>(null);

  useEffect(() => {
    void loadTranscript(trackId)
      .catch((error: unknown) => reportError(error, 'loadTranscript'))
      .then((text) => setTranscript(text ?? ''));
  }, [trackId, version]);

  return transcript;
}

export function TranscriptSheet({ trackId, ...sheetProps }: TranscriptSheetProps): ReactElement {
  const { t } = useTranslation('practice');
  const { status, isRefreshing, refresh } = useContentRefresh('transcripts');
  const transcript = useTranscript(trackId);

  return (
    <BottomSheet title={t('transcript.title')} {...sheetProps}>
      <LoadGate
        status={transcript === null ? 'loading' : status}
        retrying={isRefreshing}
        onRetry={refresh}
      >
        {transcript ? (
          transcript.split('\n\n').map((paragraph, index) => (
            <Text key={index} variant="reader">
              {paragraph}
            </Text>
          ))
        ) : (
          <Text color="textMuted">{t('transcript.missing')}</Text>
        )}
      </LoadGate>
    </BottomSheet>
  );
}
