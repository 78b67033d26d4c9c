import {readFileSync} from 'node:fs';

/** Two seconds of a tone as AAC in an M4A file, the format that phones record. */
export const M4A = readFileSync(new URL('./tone.m4a', import.meta.url));
