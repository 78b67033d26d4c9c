// The size that an image declares. A few bytes can declare one that no phone can unpack.

type Size = [width: number, height: number];

const png = (bytes: Buffer): Size | undefined =>
  bytes.toString('latin1', 12, 16) === 'IHDR'
    ? [bytes.readUInt32BE(16), bytes.readUInt32BE(20)]
    : undefined;

/** C0 to CF, except three that are tables. */
const startsFrame = (marker: number): boolean =>
  marker >= 0xc0 && marker <= 0xcf && ![0xc4, 0xc8, 0xcc].includes(marker);
/** Padding, and the markers that have no length after them. */
const standsAlone = (marker: number): boolean =>
  marker <= 0x01 || marker === 0xff || (marker >= 0xd0 && marker <= 0xd9);

/** Skips whole segments, since EXIF holds a thumbnail with a size of its own. */
function jpeg(bytes: Buffer): Size | undefined {
  for (let at = 2; at < bytes.length;) {
    const marker = bytes[at] === 0xff ? bytes.readUInt8(at + 1) : 0;
    if (startsFrame(marker)) {
      return [bytes.readUInt16BE(at + 7), bytes.readUInt16BE(at + 5)];
    }
    at += standsAlone(marker) ? 1 : 2 + bytes.readUInt16BE(at + 2);
  }
  return undefined;
}

function webp(bytes: Buffer): Size | undefined {
  const fourteenBits = (value: number): number => Math.floor(value) % 2 ** 14;
  switch (bytes.toString('latin1', 12, 16)) {
    case 'VP8X':
      return [bytes.readUIntLE(24, 3) + 1, bytes.readUIntLE(27, 3) + 1];
    case 'VP8L': {
      const packed = bytes.readUInt32LE(21);
      return [fourteenBits(packed) + 1, fourteenBits(packed / 2 ** 14) + 1];
    }
    case 'VP8 ':
      return [fourteenBits(bytes.readUInt16LE(26)), fourteenBits(bytes.readUInt16LE(28))];
    default:
      return undefined;
  }
}

const READERS: Record<string, typeof png> = {
  'image/png': png,
  'image/jpeg': jpeg,
  'image/webp': webp,
};

/** 0 if the image declares no size, or ends before it does. */
export function pixelsOf(bytes: Buffer, mimeType: string): number {
  try {
    const [width, height] = READERS[mimeType]?.(bytes) ?? [0, 0];
    return width * height;
  } catch {
    return 0;
  }
}
