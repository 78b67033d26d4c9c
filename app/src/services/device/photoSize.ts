/** Photos are scaled to fit this many pixels a side before they are kept. */
export const PHOTO_SIDE_PX = 1600;
export const PHOTO_QUALITY = 0.8;
