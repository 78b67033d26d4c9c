import {Worker} from 'node:worker_threads';
import type {CompiledQuery, QueryResult} from 'kysely';

type Answer = {rows: unknown[]} | {fault: string};

export interface ReaderThread {
  executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>>;
  close(): Promise<void>;
}

/** Reads an SQLite file on another thread, one query at a time. It starts with its first query. */
export function readerThreadOn(path: string): ReaderThread {
  const waiting: ((answer: Answer) => void)[] = [];
  let thread: Worker | undefined;

  function start(): Worker {
    let fault = 'The reading thread has ended';
    return new Worker(new URL('readerThread.js', import.meta.url), {workerData: path})
      .on('message', (answer: Answer) => waiting.shift()?.(answer))
      .on('error', error => (fault = String(error)))
      .on('exit', () => {
        thread = undefined;
        waiting.splice(0).forEach(settle => settle({fault}));
      });
  }

  return {
    async executeQuery<Row>({sql, parameters}: CompiledQuery) {
      (thread ??= start()).postMessage({sql, parameters});
      const answer = await new Promise<Answer>(settle => waiting.push(settle));
      if ('fault' in answer) {
        throw new Error(answer.fault);
      }
      return {rows: answer.rows as Row[]};
    },
    close: () =>
      new Promise(ended =>
        thread ? thread.once('exit', () => ended()).postMessage(null) : ended(),
      ),
  };
}
