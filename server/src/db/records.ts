import {randomUUID} from 'node:crypto';
import {refuse} from '@workplace/core';
import type {Transaction} from './database';

/** The record, or a 404. A hidden record must read like a missing one. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) {
    throw refuse.notFound();
  }
  return row;
}

interface Creation<Row> {
  /** The client's own id for the record, if it sent one. */
  id: string | undefined;
  find(id: string): Promise<Row | undefined>;
  /** Whether the caller wrote the stored record and may still see it. */
  isOwn(row: Row): boolean;
  create(id: string): Promise<Row>;
}

/** Creates a record once, however often a client that lost the reply repeats the request. */
export async function createOnce<Row>(tx: Transaction, creation: Creation<Row>): Promise<Row> {
  if (!creation.id) {
    return creation.create(randomUUID());
  }
  await tx.lock(creation.id);
  const stored = await creation.find(creation.id);
  if (stored && !creation.isOwn(stored)) {
    throw refuse.idTaken();
  }
  return stored ?? creation.create(creation.id);
}
