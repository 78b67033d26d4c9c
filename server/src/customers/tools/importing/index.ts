import path from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {refuse} from '@workplace/core';
import type {Customer} from '@workplace/core/customers';
import {importRefusals, type ImportResult} from '@workplace/core/customers/tools';
import type {Actor} from '../../../accounts/actor';
import type {Database} from '../../../db/database';
import {askerOf} from '../../../otherProcess';
import {writeAs} from '../../access';
import {lockPhones} from '../../duplicates';
import {addCustomers} from '../../editing';
import {announceCustomers} from '../../store';
import {isWorkbook} from './file';
import {Sifter, type ImportOptions} from './sifter';
import {takeStep, type Batches, type CheckedEntry, type Question} from './steps';

/** A text file of this size is read sooner than another process starts. */
const SMALL_BYTES = 16 * 1024;

const takeStepElsewhere = askerOf<Question, string>(
  path.join(import.meta.dirname, 'customerReader'),
  importRefusals.tooManyCells,
);

/** An import that is cut short keeps what it has written, and repeating it adds the rest. */
export async function importCustomers(
  db: Database,
  actor: Actor,
  bytes: Buffer,
  options: ImportOptions,
): Promise<ImportResult> {
  const {scope} = options;
  if (scope === 'company' && !actor.companyId) {
    throw refuse.noCompany();
  }
  const take = bytes.length > SMALL_BYTES || isWorkbook(bytes) ? takeStepElsewhere : takeStep;
  const {batches, unusedColumns} = JSON.parse(await take({bytes})) as Batches;
  const sifter = new Sifter(actor, options);
  let added: Customer | undefined;

  async function store(checked: CheckedEntry[], isLast: boolean): Promise<void> {
    await setImmediate();
    if (options.preview === 'true') {
      await sifter.sift(db, checked);
      return;
    }
    await writeAs(db, actor, async (tx, me) => {
      await lockPhones(tx, me, scope);
      const [first] = await addCustomers(tx, me, scope, await sifter.sift(tx, checked));
      added ??= first;
      // Once, at the end: every open app reads its lists again when it hears.
      if (added && isLast) {
        await announceCustomers(tx, [added]);
      }
    });
  }

  // Each batch is stored while the next is checked.
  let checked: CheckedEntry[] | undefined;
  for (const batch of [...batches, undefined]) {
    const [next] = await Promise.all([
      batch && take({batch, actor}),
      checked && store(checked, !batch),
    ]);
    checked = next ? (JSON.parse(next) as CheckedEntry[]) : undefined;
  }
  const {created, sample, skipped, notes, sharingPhones} = sifter;
  return {created, sample, skipped, sharingPhones, notes, unusedColumns};
}
