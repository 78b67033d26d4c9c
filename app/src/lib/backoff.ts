import {SECOND} from '@workplace/core/time';

/** The wait after so many failures in a row. Random, so that an office does not retry in step. */
export const backoffMs = (failures: number): number =>
  Math.min(30 * SECOND, SECOND * 2 ** failures) * (0.5 + Math.random() / 2);
