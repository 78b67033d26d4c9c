import {toIso} from '../time';
import type {Customer} from './customer';
import {emptyPlan, type Act} from './plan';
import type {Viewer} from './rights';

/** A new customer with nothing but a name, held by whoever adds it. */
export const blankCustomer = (
  {userId, companyId}: Viewer,
  {at, zone}: Act,
  {id, scope, name}: Pick<Customer, 'id' | 'scope' | 'name'>,
): Customer => ({
  id,
  scope,
  companyId: scope === 'company' ? companyId : null,
  ownerId: userId,
  managerIds: [],
  name,
  org: null,
  title: null,
  phone: null,
  phoneKey: null,
  email: null,
  addressText: null,
  tags: [],
  status: 'active',
  reservedAt: null,
  createdBy: userId,
  createdAt: toIso(at),
  version: 1,
  // Last, since V8 is slow to add many fields to a copy.
  ...emptyPlan(zone),
});
