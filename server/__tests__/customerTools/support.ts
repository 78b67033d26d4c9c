import {customersApi} from '@workplace/core/customers';
import {importApi} from '@workplace/core/customers/tools';

export const upload = (bytes, query) => ({query, file: {name: 'file', bytes: Buffer.from(bytes)}});

export const importFile = (person, bytes, query) =>
  person.call(importApi.run, upload(bytes, query));

export const customersOf = (person, list = 'mine') =>
  person.list(customersApi.list, {query: {list}});

export const reasons = remarks => remarks.map(({place, reason}) => `${place}: ${reason}`);
