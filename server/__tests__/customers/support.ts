import {customersApi as api} from '@workplace/core/customers';
import {homeApi} from '@workplace/core/home';

export const add = (owner, fields) =>
  owner.call(api.create, {body: {name: 'Dana Reed', ...fields}});

/** The input of a route about one customer. */
export const on = ({id}, body) => ({params: {id}, body});

export const entry = ({id}, fields) => ({
  body: {customerId: id, method: 'call', text: 'Talked', ...fields},
});

export const names = async (person, query) =>
  (await person.list(api.list, {query})).map(({name}) => name);

export const due = async person =>
  (await person.list(homeApi.todo)).filter(({kind}) => kind === 'followUp').map(({title}) => title);

export const nextTime = async (person, customer) =>
  (await person.call(api.get, on(customer))).nextFollowUpAt;
