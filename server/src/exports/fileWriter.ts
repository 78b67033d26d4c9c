// A program of its own. It reads an order and then rows, as lines of JSON, and prints the attachments.
import {constants, setPriority} from 'node:os';
import {createInterface} from 'node:readline';
import type {ExportFormat} from '@workplace/core/exports';
import type {Attachment} from '../mail/queue';
import {writers} from './formats';
import type {Sheet} from './sheet';

export type Line = {format: ExportFormat; stem: string} | Sheet;

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

let order = {format: 'csv' as ExportFormat, stem: ''};
const sheets = new Map<string, Sheet>();
for await (const text of createInterface(process.stdin)) {
  const line = JSON.parse(text) as Line;
  if ('format' in line) {
    order = line;
  } else if (sheets.has(line.name)) {
    sheets.get(line.name)?.rows.push(...line.rows);
  } else {
    sheets.set(line.name, line);
  }
}

const files = await writers[order.format](order.stem, [...sheets.values()]);
const attachments = files.map(({filename, bytes}): Attachment => ({
  filename,
  content: bytes.toString('base64'),
  encoding: 'base64',
}));
process.stdout.write(JSON.stringify(attachments));
