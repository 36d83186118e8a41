import { type VideoPlayer, VideoView } from 'expo-video';
import { memo, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

const PLAY_REJECTION_NAMES = ['AbortError', 'NotSupportedError'];

/**
 * expo-video drops the promise of `HTMLMediaElement.play()`, which rejects when the source is
 * replaced or fails to load. The app learns of both through the player's events.
 */
function ignorePlayRejection(event: PromiseRejectionEvent): void {
  if (event.reason instanceof DOMException && PLAY_REJECTION_NAMES.includes(event.reason.name)) {
    event.preventDefault();
  }
}

/**
 * In a browser, expo-video plays only through a mounted view.
 * Memoised, because rendering the view again sets its `src` and restarts the audio.
 */
export const AudioElement = memo(function AudioElement({
  player,
}: {
  player: VideoPlayer;
}): ReactElement {
  useEffect(() => {
    window.addEventListener('unhandledrejection', ignorePlayRejection);
    return () => window.removeEventListener('unhandledrejection', ignorePlayRejection);
  }, []);

  return <VideoView player={player} nativeControls={false} style={styles.hidden} />;
});

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
