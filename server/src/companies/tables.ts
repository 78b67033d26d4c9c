import type {Generated} from 'kysely';
import type {Role} from '@workplace/core/companies';

export interface CompanyRow {
  id: string;
  name: string;
  timeZone: string;
  inviteCode: string;
  createdBy: string;
}

/** One stay in a company. It is kept after the person leaves, since attendance needs its dates. */
export interface MembershipRow {
  id: string;
  companyId: string;
  userId: string;
  role: Role;
  superiorId: string | null;
  joinedAt: number;
  leftAt: number | null;
}

export interface CompanyTables {
  companies: CompanyRow;
  /** `barred` is 1 from an admin's removal of the person until an admin lets them join again. */
  memberships: MembershipRow & {barred: Generated<number>};
}
