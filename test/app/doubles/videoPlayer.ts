import { EventEmitter } from 'node:events';

import type { VideoPlayerStatus } from 'expo-video';

/** expo-video's native player. It emits only what a test tells it to. */
export class FakeVideoPlayer extends EventEmitter {
  currentTime = 0;
  playbackRate = 1;
  playing = false;
  status: VideoPlayerStatus = 'idle';
  play = jest.fn();
  pause = jest.fn();
  release = jest.fn();
  replaceAsync = jest.fn(() => Promise.resolve());

  emitStatus(status: VideoPlayerStatus) {
    this.status = status;
    this.emit('statusChange', { status });
  }

  emitPlaying(isPlaying: boolean) {
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  emitTime(currentTime: number) {
    this.currentTime = currentTime;
    this.emit('timeUpdate', { currentTime });
  }
}
