import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {refuse} from '@workplace/core';
import type {Customer} from '@workplace/core/customers';
import {IMPORT_SAMPLE, type ImportResult} from '@workplace/core/customers/tools';
import type {Actor} from '../../../accounts/actor';
import type {Database} from '../../../db/database';
import {writeAs} from '../../access';
import {lockPhones} from '../../duplicates';
import {addCustomer} from '../../editing';
import {announceCustomers} from '../../store';
import {readCustomerFile} from './file';
import {Sifter, type ImportOptions} from './sifter';

/** Rows in one write. Other requests, punches among them, get their turn between writes. */
const BATCH = 10;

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
  const {entries, unusedColumns} = await readCustomerFile(bytes);
  const sifter = new Sifter(actor, options);
  let lastAdded: Customer | undefined;
  for (let start = 0; start < entries.length; start += BATCH) {
    const batch = entries.slice(start, start + BATCH);
    if (options.preview === 'true') {
      await sifter.sift(db, batch);
    } else {
      await writeAs(db, actor, async (tx, me) => {
        await lockPhones(tx, me, scope);
        for (const {fields} of await sifter.sift(tx, batch)) {
          lastAdded = await addCustomer(tx, me, randomUUID(), {
            ...fields,
            scope,
            allowDuplicate: true,
          });
        }
        // Once, at the end: every open app reads its lists again when it hears.
        if (lastAdded && start + BATCH >= entries.length) {
          await announceCustomers(tx, [lastAdded]);
        }
      });
    }
    await setImmediate();
  }
  const {accepted, skipped, notes, sharingPhones} = sifter;
  const sample = accepted.slice(0, IMPORT_SAMPLE).map(({fields}) => fields);
  return {created: accepted.length, sample, skipped, sharingPhones, notes, unusedColumns};
}
