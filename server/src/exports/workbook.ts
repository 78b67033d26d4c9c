import path from 'node:path';
import {exportRefusals} from '@workplace/core/exports';
import {MINUTE} from '@workplace/core/time';
import {askerOf} from '../otherProcess';
import type {Cell, Writer} from './sheet';
import type {Step} from './workbookMaker';

const tell = askerOf<Step, Uint8Array | null>(
  path.join(import.meta.dirname, 'workbookMaker'),
  exportRefusals.exportTooLarge,
  {timeLimitMs: 2 * MINUTE, heapMb: 512},
);

/** So that the next rows are worked out while these are written. */
const PARTS_AHEAD = 8;

/** Well under what a cell usually takes up in the file, whose size is known only at the end. */
const leastBytes = (cell: Cell): number =>
  cell === null ? 0 : 2 + (typeof cell === 'string' ? cell.length / 20 : 0);

/** One workbook at a time: beginning another drops what is left of the one before. */
export async function workbookWriter(): Promise<Writer> {
  await tell({step: 'begin'});
  const writing: Promise<unknown>[] = [];
  let size = 0;
  return {
    async add(part) {
      part.rows.forEach(row => row.forEach(cell => (size += leastBytes(cell))));
      const written = tell({step: 'add', part});
      // Nobody waits for it if the export is given up meanwhile.
      written.catch(() => {});
      if (writing.push(written) > PARTS_AHEAD) {
        await writing.shift();
      }
    },
    size: () => size,
    async finish(stem) {
      await Promise.all(writing);
      const bytes = Buffer.from((await tell({step: 'end'})) as Uint8Array);
      return [{filename: `${stem}.xlsx`, bytes}];
    },
  };
}
