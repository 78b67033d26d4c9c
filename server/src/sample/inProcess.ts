import type {InputOf, LooseInput, ReplyOf, Route} from '@workplace/core';
import type {Actor} from '../accounts/actor';
import type {Context} from '../area';
import type {Database, Transaction} from '../db/database';
import {found} from '../db/records';

export interface InProcess {
  /** The transaction, as a database whose writes are all part of it. */
  db: Database;
  /** Runs a route's own handler. Its access is not checked, so the caller answers for that. */
  call<R extends Route>(actor: Actor, route: R, input: InputOf<R>): Promise<ReplyOf<R>>;
}

/** The whole API inside one transaction, so that the sample obeys every rule and is made whole or not at all. */
export function inProcess(context: Context, tx: Transaction): InProcess {
  const db: Database = {...context.db, ...tx, aside: tx, write: work => work(tx)};
  const handlers = new Map<Route, (call: never) => Promise<unknown>>();
  for (const area of context.areas) {
    area.routes((route, handle) => handlers.set(route, handle), {...context, db});
  }
  return {
    db,
    call<R extends Route>(actor: Actor, route: R, input: InputOf<R>) {
      const {params = {}, query = {}, body = {}} = input as LooseInput;
      const call = {
        actor,
        language: actor.language,
        address: () => 'sample',
        params: route.params?.parse(params),
        query: route.query?.parse(query),
        body: route.body?.parse(body),
      };
      return found(handlers.get(route))(call as never) as Promise<ReplyOf<R>>;
    },
  };
}
