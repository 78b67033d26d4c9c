import type {InputOf} from '@workplace/core';
import type {Me} from '@workplace/core/accounts';
import {
  customersApi,
  POSSIBLE_DUPLICATE,
  possibleDuplicate,
  type Customer,
} from '@workplace/core/customers';
import {Failure} from 'lib/failure';
import {currentLanguage, t} from 'locales';
import {write} from 'services/api/queries';
import {enqueue} from 'services/queue';
import {keepCustomer, onDevice} from './device';
import {setNextTime} from './queued';
import {queuedCustomer, unsentCustomer, unsentCustomers} from './unsent';

type Body = InputOf<typeof customersApi.create>['body'] & {id: string};

/** The device knows the user's own numbers, but not those that colleagues hold. */
function warningAbout({id, scope, phoneKey}: Customer): string | undefined {
  if (!phoneKey) {
    return undefined;
  }
  const {copies = {}, complete = false} = onDevice() ?? {};
  const other = [...Object.values(copies).map(copy => copy.customer), ...unsentCustomers()].find(
    one => one.phoneKey === phoneKey && one.scope === scope && one.id !== id,
  );
  if (other) {
    return possibleDuplicate(other.status, other.name).text[currentLanguage()];
  }
  return scope === 'personal' && complete ? undefined : t('customers.form.unchecked');
}

async function addLater(me: Me, {nextFollowUpAt, ...body}: Body): Promise<void> {
  const customer = unsentCustomer(me, {body}, Date.now());
  const message = body.allowDuplicate ? undefined : warningAbout(customer);
  if (message) {
    throw new Failure(409, {code: POSSIBLE_DUPLICATE, message});
  }
  await enqueue(queuedCustomer, {body: {...body, allowDuplicate: true}});
  // An act of its own, made now: one dated by its arrival would overrule the logs queued after it.
  if (nextFollowUpAt) {
    await setNextTime(customer, nextFollowUpAt);
  }
}

/** Asks the server, which knows of duplicates. If it does not answer, the user's own customer is queued. */
export async function createCustomer(me: Me, body: Body): Promise<void> {
  try {
    keepCustomer(await write('customer', customersApi.create, {body}));
  } catch (error) {
    const {ownerId = me.id} = body;
    if (!(error instanceof Failure && error.status === 0 && ownerId === me.id)) {
      throw error;
    }
    await addLater(me, body);
  }
}
