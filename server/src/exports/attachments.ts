import {spawn} from 'node:child_process';
import path from 'node:path';
import {json} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import type {ExportFormat} from '@workplace/core/exports';
import type {Attachment} from '../mail/queue';
import type {Line} from './fileWriter';
import type {Sheet} from './sheet';

const ROWS_PER_LINE = 1000;

const extension = path.extname(import.meta.filename);
const WRITER = [
  ...(extension === '.ts' ? ['--import', 'tsx'] : []),
  path.join(import.meta.dirname, `fileWriter${extension}`),
];

function* linesOf(format: ExportFormat, stem: string, sheets: Sheet[]): Generator<string> {
  // Some releases of readline also break lines at Unicode's separators, which JSON leaves as they are.
  const line = (value: Line): string =>
    `${JSON.stringify(value).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;
  yield line({format, stem});
  for (const sheet of sheets) {
    for (let first = 0; first === 0 || first < sheet.rows.length; first += ROWS_PER_LINE) {
      yield line({...sheet, rows: sheet.rows.slice(first, first + ROWS_PER_LINE)});
    }
  }
}

/**
 * Writes the files in another process. A large workbook takes many seconds without a pause and
 * much memory, and neither may touch the process that takes punches.
 */
export async function attachmentsOf(
  format: ExportFormat,
  stem: string,
  sheets: Sheet[],
): Promise<Attachment[]> {
  const writer = spawn(process.execPath, WRITER, {stdio: ['pipe', 'pipe', 'inherit']});
  const [attachments] = await Promise.all([
    json(writer.stdout),
    pipeline(linesOf(format, stem, sheets), writer.stdin),
    new Promise((resolve, reject) => writer.once('error', reject).once('close', resolve)),
  ]);
  return attachments as Attachment[];
}
