import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {createSound} from 'react-native-nitro-sound';

export interface Recording {
  /** Ends the recording and gives its temporary file, in a format that phones and browsers play. */
  finish(): Promise<{uri: string; extension: string}>;
}

export interface SoundListener {
  onProgress(positionMs: number, durationMs: number): void;
  onEnd(): void;
}

export interface Sound {
  pause(): Promise<unknown>;
  resume(): Promise<unknown>;
  seek(positionMs: number): Promise<unknown>;
  /** Frees the player. Call it after `onEnd` too. */
  close(): Promise<unknown>;
}

/** The library's default on both systems is AAC in an MPEG-4 file. Speech needs one channel. */
const SPEECH = {AudioChannels: 1, AudioSamplingRate: 44_100, AudioEncodingBitRate: 64_000};
const PROGRESS_EVERY_SEC = 0.25;

/** Needs the microphone permission. One recording runs at a time, and replaces the last one's file. */
export async function startRecording(): Promise<Recording> {
  const recorder = createSound();
  // It takes a plain path and answers with a `file://` address.
  await recorder.startRecorder(`${CachesDirectoryPath}/recording.m4a`, SPEECH);
  return {finish: async () => ({uri: await recorder.stopRecorder(), extension: 'm4a'})};
}

/** Resolves once a file on this device is playing. */
export async function startSound(uri: string, listener: SoundListener): Promise<Sound> {
  const player = createSound();
  player.setSubscriptionDuration(PROGRESS_EVERY_SEC);
  player.addPlayBackListener(at => listener.onProgress(at.currentPosition, at.duration));
  player.addPlaybackEndListener(() => listener.onEnd());
  await player.startPlayer(uri);
  return {
    pause: () => player.pausePlayer(),
    resume: () => player.resumePlayer(),
    seek: positionMs => player.seekToPlayer(positionMs),
    close() {
      player.removePlayBackListener();
      player.removePlaybackEndListener();
      return player.stopPlayer();
    },
  };
}
