import path from 'node:path';
import {exportRefusals} from '@workplace/core/exports';
import {MINUTE} from '@workplace/core/time';
import {askerOf} from '../otherProcess';
import type {Cell, Writer} from './sheet';
import type {Step} from './workbookMaker';

const tell = askerOf<Step, Buffer | null>(
  path.join(import.meta.dirname, 'workbookMaker'),
  exportRefusals.exportTooLarge,
  {timeLimitMs: 2 * MINUTE, heapMb: 3072},
);

/** Well under what a cell usually takes up in the file, whose size is known only at the end. */
const leastBytes = (cell: Cell): number =>
  cell === null ? 0 : 2 + (typeof cell === 'string' ? cell.length / 20 : 0);

/** One workbook at a time: beginning another drops what is left of the one before. */
export async function workbookWriter(): Promise<Writer> {
  await tell({step: 'begin'});
  let size = 0;
  return {
    async add(part) {
      part.rows.forEach(row => row.forEach(cell => (size += leastBytes(cell))));
      await tell({step: 'add', part});
    },
    size: () => size,
    finish: async stem => [
      {filename: `${stem}.xlsx`, bytes: (await tell({step: 'end'})) as Buffer},
    ],
  };
}
