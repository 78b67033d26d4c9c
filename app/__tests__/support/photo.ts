/** The smallest JPEG that the server accepts: its headers, which declare one pixel. */
export const JPEG = Buffer.from(
  'ffd8ffe000104a46494600010100000100010000ffc0000b080001000101011100ffd9',
  'hex',
);
