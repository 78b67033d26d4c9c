import type {Language} from '@workplace/core';
import type {Role} from '@workplace/core/companies';

/** Who is calling, read afresh for every request so that removal and sign-out take effect at once. */
export interface Actor {
  userId: string;
  sessionId: string;
  name: string;
  email: string;
  /** The user's own zone, else their company's, else UTC. */
  timeZone: string;
  region: string | null;
  /** The language of this request. */
  language: Language;
  companyId: string | null;
  role: Role | null;
}

export interface MemberActor extends Actor {
  companyId: string;
  role: Role;
}

export const isMember = (actor: Actor): actor is MemberActor => actor.companyId !== null;
