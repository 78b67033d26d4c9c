// A thread with a connection of its own. Plain JavaScript, so that it runs alike from source and built.
import {parentPort, workerData} from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const file = new Sqlite(workerData, {readonly: true});

parentPort.on('message', query => {
  if (!query) {
    file.close();
    parentPort.close();
    return;
  }
  try {
    parentPort.postMessage({rows: file.prepare(query.sql).all(query.parameters)});
  } catch (error) {
    parentPort.postMessage({fault: String(error)});
  }
});
