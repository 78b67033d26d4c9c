import {setImmediate as letOthersRun} from 'node:timers/promises';
import {exportRefusals, type ExportFormat} from '@workplace/core/exports';
import {csvWriter} from './csv';
import type {ExportFile, Part, Sheets} from './sheet';
import {workbookWriter} from './workbook';

/** A few milliseconds of writing, and enough rows to choose a sheet's column widths by. */
const ROWS_AT_ONCE = 200;
/** 24 MB once encoded. Most mail servers take no more than 25 MB. */
const MAX_BYTES = 18_000_000;

function requireMailable(bytes: number): void {
  if (bytes > MAX_BYTES) {
    throw exportRefusals.exportTooLarge();
  }
}

/** The same sheets in parts of `ROWS_AT_ONCE`, and then what is left of each. */
async function* evenParts(sheets: Sheets): AsyncGenerator<Part> {
  const waiting = new Map<string, Part>();
  for await (const {name, headers, rows} of sheets) {
    const part = waiting.get(name) ?? {place: waiting.size, name, headers, rows: []};
    waiting.set(name, part);
    for (const row of rows) {
      if (part.rows.push(row) === ROWS_AT_ONCE) {
        yield {...part, rows: part.rows.splice(0)};
      }
    }
  }
  yield* waiting.values();
}

/** Writes a few rows at a time, with other requests served between, and stops once it is too large. */
export async function filesOf(
  format: ExportFormat,
  stem: string,
  sheets: Sheets,
): Promise<ExportFile[]> {
  const writer = await (format === 'csv' ? csvWriter() : workbookWriter());
  for await (const part of evenParts(sheets)) {
    await writer.add(part);
    requireMailable(writer.size());
    await letOthersRun();
  }
  const files = await writer.finish(stem);
  requireMailable(files.reduce((sum, file) => sum + file.bytes.length, 0));
  return files;
}
