// expo-video and expo-audio. ffprobe really reads each address, and the test moves the clock.
import { EventEmitter } from 'eventemitter3';
import { execFile } from 'node:child_process';
import { createElement, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

interface Probe {
  format: { duration: string };
  streams: { codec_type: string; codec_name: string }[];
}

export const players = {
  /** Those that are mounted. */
  live: new Set<FakePlayer>(),
  /** Codecs, by ffmpeg's names, for which this phone has no decoder. */
  lacking: new Set<string>(),
};

class FakePlayer {
  private events = new EventEmitter();
  playing = false;
  currentTime = 0;
  duration = 0;
  rate = 1;
  codecs: string[] = [];
  allowsExternalPlayback = true;
  error: string | null = null;

  constructor(readonly source: { uri: string }) {}

  set playbackRate(rate: number) {
    this.report({ rate, playing: this.playing || process.env.EXPO_OS === 'ios' });
  }

  get currentStatus() {
    const { currentTime, duration, playing, error } = this;
    return { currentTime, duration, playing, error, isLoaded: duration > 0, isBuffering: false };
  }

  addListener(event: string, listener: (payload: unknown) => void) {
    this.events.on(event, listener);
    return { remove: () => this.events.off(event, listener) };
  }

  load() {
    const args = ['-v', 'error', '-of', 'json', '-show_format', '-show_streams', this.source.uri];
    const probing = execFile(
      'ffprobe',
      args,
      { env: { PATH: process.env.PATH } as never },
      (error, json) => {
        if (probing.killed) return;
        if (error) {
          this.error = error.message;
          this.events.emit('statusChange', { status: 'error' });
          return this.report();
        }
        const { format, streams } = JSON.parse(json) as Probe;
        this.duration = Number(format.duration);
        this.codecs = streams.map((stream) => stream.codec_name);
        const availableVideoTracks = streams
          .filter((stream) => stream.codec_type === 'video')
          .map((stream) => ({ isSupported: !players.lacking.has(stream.codec_name) }));
        this.events.emit('sourceLoad', { duration: this.duration, availableVideoTracks });
        this.events.emit('statusChange', { status: 'readyToPlay' });
        this.report();
      },
    );
    players.live.add(this);
    return () => {
      probing.kill();
      players.live.delete(this);
    };
  }

  play = () => this.report({ playing: true });
  pause = () => this.report({ playing: false });
  seekTo = async (currentTime: number) => this.report({ currentTime });
  setPlaybackRate = (rate: number) => this.report({ rate });

  /** Native events never arrive inside the call that caused them. */
  private report(change = {}) {
    Object.assign(this, change);
    setImmediate(() => {
      this.events.emit('playingChange', { isPlaying: this.playing });
      this.events.emit('timeUpdate', { currentTime: this.currentTime });
      this.events.emit('playbackStatusUpdate', this.currentStatus);
    });
  }
}

function usePlayer(source: { uri: string }, setUp?: (player: FakePlayer) => void) {
  const [player] = useState(() => {
    const made = new FakePlayer(source);
    setUp?.(made);
    return made;
  });
  useEffect(() => player.load(), [player]);
  return player;
}

export const expoVideo = {
  useVideoPlayer: usePlayer,
  VideoView: (props: ViewProps) => createElement(View, { ...props, testID: 'video-view' }),
};

export const expoAudio = {
  useAudioPlayer: (source: { uri: string }) => usePlayer(source),
  setAudioModeAsync: async () => {},
};
