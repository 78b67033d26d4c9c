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

/** A UUID of version 7. Starting with the time, many of them share the pages of an index. */
export function risingId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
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
    return creation.create(risingId());
  }
  await tx.lock(creation.id);
  const stored = await creation.find(creation.id);
  if (stored && !creation.isOwn(stored)) {
    throw refuse.idTaken();
  }
  return stored ?? creation.create(creation.id);
}
