import type {Role} from '../companies';
import type {CustomerList} from './api';
import type {Customer} from './customer';

export interface Viewer {
  userId: string;
  companyId: string | null;
  role: Role | null;
}

export interface Rights {
  /** Also to edit, log, snooze and set the next time. */
  see: boolean;
  /** Owns it, is assigned to it or co-manages it. */
  hold: boolean;
  reminded: boolean;
  /** To change co-managers, reserve and restore. */
  manage: boolean;
  assign: boolean;
  remove: boolean;
}

export function rightsOver(customer: Customer, {userId, companyId, role}: Viewer): Rights {
  const personal = customer.scope === 'personal';
  const inReach = personal || customer.companyId === companyId;
  const admin = !personal && inReach && role === 'admin';
  const owner = inReach && customer.ownerId === userId;
  const hold = owner || customer.managerIds.includes(userId);
  return {
    see: hold || admin,
    hold,
    reminded: hold || (admin && customer.ownerId === null),
    manage: owner || admin,
    assign: admin,
    remove: personal ? owner : admin,
  };
}

export function isListed(customer: Customer, list: CustomerList, viewer: Viewer): boolean {
  const {see, hold} = rightsOver(customer, viewer);
  const belongs = {mine: hold, company: see && customer.scope === 'company', reserve: see};
  return belongs[list] && (customer.status === 'reserve') === (list === 'reserve');
}
