import type { VideoPlayer } from 'expo-video';
import { isHeadphonesConnectedSync } from 'react-native-device-info';

/**
 * Polls on the player's time updates, which continue in the background. The library's own event
 * is not sent when Bluetooth headphones disconnect.
 */
export function pauseOnHeadphoneDisconnect(player: VideoPlayer): void {
  let wasConnected = false;

  player.addListener('playingChange', () => {
    wasConnected = isHeadphonesConnectedSync();
  });

  player.addListener('timeUpdate', () => {
    if (!player.playing) {
      return;
    }
    const isConnected = isHeadphonesConnectedSync();
    if (wasConnected && !isConnected) {
      player.pause();
    }
    wasConnected = isConnected;
  });
}
