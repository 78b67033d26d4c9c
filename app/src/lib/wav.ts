const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;

/** Samples from -1 to 1 as a WAV file: one channel of 16-bit PCM. */
export function encodeWav(samples: Float32Array, sampleRate: number): ArrayBuffer {
  const dataBytes = samples.length * SAMPLE_BYTES;
  const file = new ArrayBuffer(HEADER_BYTES + dataBytes);
  const view = new DataView(file);
  const label = (offset: number, text: string): void =>
    [...text].forEach((letter, index) => view.setUint8(offset + index, letter.charCodeAt(0)));

  label(0, 'RIFF');
  view.setUint32(4, file.byteLength - 8, true);
  label(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // The length of the format chunk.
  view.setUint16(20, 1, true); // PCM.
  view.setUint16(22, 1, true); // Channels.
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * SAMPLE_BYTES, true);
  view.setUint16(32, SAMPLE_BYTES, true);
  view.setUint16(34, SAMPLE_BYTES * 8, true);
  label(36, 'data');
  view.setUint32(40, dataBytes, true);
  samples.forEach((sample, index) =>
    view.setInt16(
      HEADER_BYTES + index * SAMPLE_BYTES,
      Math.max(-1, Math.min(1, sample)) * 0x7fff,
      true,
    ),
  );
  return file;
}
