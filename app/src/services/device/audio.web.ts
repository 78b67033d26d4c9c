import {encodeWav} from 'lib/wav';
import type * as Phone from './audio';

/** Enough for speech, and five minutes of it fit one upload. */
const SAMPLE_RATE = 16_000;

/** Browsers record WebM, which iOS cannot play. */
async function asWav(recorded: Blob): Promise<Blob> {
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const decoded = await decoder.decodeAudioData(await recorded.arrayBuffer());
  return new Blob([encodeWav(decoded.getChannelData(0), SAMPLE_RATE)], {type: 'audio/wav'});
}

export const startRecording: typeof Phone.startRecording = async () => {
  const stream = await navigator.mediaDevices.getUserMedia({audio: {channelCount: 1}});
  const recorder = new MediaRecorder(stream);
  const recorded = new Promise<Blob>(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  recorder.start();
  return {
    async finish() {
      recorder.stop();
      stream.getTracks().forEach(track => track.stop());
      return {uri: URL.createObjectURL(await asWav(await recorded)), extension: 'wav'};
    },
  };
};

export const startSound: typeof Phone.startSound = async (uri, listener) => {
  const audio = new Audio(uri);
  audio.ontimeupdate = () =>
    // A WebM file may not state its length.
    listener.onProgress(
      audio.currentTime * 1000,
      Number.isFinite(audio.duration) ? audio.duration * 1000 : 0,
    );
  audio.onended = () => listener.onEnd();
  await audio.play();
  return {
    pause: async () => audio.pause(),
    resume: () => audio.play(),
    seek: async positionMs => (audio.currentTime = positionMs / 1000),
    close: async () => audio.pause(),
  };
};
