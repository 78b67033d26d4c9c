// A backup is a folder: records/<table>.jsonl.gz, media/<id>, and backup.json, which comes last.
import {createReadStream, createWriteStream, existsSync} from 'node:fs';
import {mkdir, readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {createGunzip, createGzip} from 'node:zlib';
import {z} from 'zod';
import {refuseNewer} from '../db/open';
import {folderStore, openStore, writeDurably} from '../media/store';
import {SetupError, type Settings} from '../settings';
import {
  copyFiles,
  expectRows,
  install,
  totalOf,
  type Copied,
  type Records,
  type Row,
} from './records';
import {withSnapshot} from './snapshot';

const manifestSchema = z.object({
  format: z.literal(1),
  takenAt: z.string(),
  migrations: z.array(z.string()),
  counts: z.record(z.string(), z.int()),
});

type Manifest = z.infer<typeof manifestSchema>;

const CHUNK_CHARS = 64 * 1024;

const manifestIn = (folder: string): string => path.join(folder, 'backup.json');
const tableIn = (folder: string, table: string): string =>
  path.join(folder, 'records', `${table}.jsonl.gz`);

async function writeTable(records: Records, table: string, file: string): Promise<void> {
  let written = 0;
  async function* chunks(): AsyncIterable<string> {
    let chunk = '';
    for await (const row of records.rows(table)) {
      written++;
      chunk += `${JSON.stringify(row)}\n`;
      if (chunk.length >= CHUNK_CHARS) {
        yield chunk;
        chunk = '';
      }
    }
    yield chunk;
  }
  await pipeline(chunks, createGzip(), createWriteStream(file, {flush: true}));
  expectRows(records, table, written);
}

async function* readTable(file: string): AsyncIterable<Row> {
  const text = createGunzip().setEncoding('utf8');
  // A failure ends the loop below with the same error.
  pipeline(createReadStream(file), text).catch(() => {});
  let rest = '';
  try {
    // Not readline, which also ends a line at separators that JSON leaves inside strings.
    for await (const chunk of text as AsyncIterable<string>) {
      const [first, ...others] = chunk.split('\n');
      const lines = [rest + first, ...others];
      rest = lines.pop() ?? '';
      yield* lines.map(line => JSON.parse(line) as Row);
    }
  } catch (error) {
    throw new SetupError(`The backup is damaged. ${file}: ${String(error)}`);
  }
}

const recordsIn = (folder: string, manifest: Manifest): Records => ({
  ...manifest,
  rows: table => readTable(tableIn(folder, table)),
});

async function writeRecords(folder: string, records: Records): Promise<Manifest> {
  const takenAt = new Date().toISOString();
  await mkdir(path.join(folder, 'records'), {recursive: true, mode: 0o700});
  for (const table of Object.keys(records.counts)) {
    await writeTable(records, table, tableIn(folder, table));
  }
  return {format: 1, takenAt, migrations: records.migrations, counts: records.counts};
}

export async function backUp(settings: Settings, folder: string): Promise<Copied> {
  if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new SetupError(`${folder} is not empty. Name a new folder for each backup.`);
  }
  async function take(): Promise<Copied & {manifest: Manifest}> {
    const manifest = await withSnapshot(settings, records => writeRecords(folder, records));
    const records = recordsIn(folder, manifest);
    const files = await copyFiles(records, await openStore(settings), await folderStore(folder));
    return {...files, records: totalOf(records), manifest};
  }
  // A record can let go of a file, and the clean-up delete it, between the snapshot and the copy.
  // A later snapshot no longer names that file.
  const first = await take();
  const {manifest, ...copied} = first.lost.length > 0 ? await take() : first;
  await writeDurably(manifestIn(folder), Buffer.from(JSON.stringify(manifest, null, 2)));
  return copied;
}

export async function restore(settings: Settings, folder: string): Promise<Copied> {
  const manifest = await readFile(manifestIn(folder), 'utf8')
    .then(json => manifestSchema.parse(JSON.parse(json)))
    .catch(() => {
      throw new SetupError(`${folder} is not a finished backup that this release can read.`);
    });
  refuseNewer('backup', manifest.migrations);
  const records = recordsIn(folder, manifest);
  return install(settings, records, async () =>
    copyFiles(records, await folderStore(folder), await openStore(settings)),
  );
}
