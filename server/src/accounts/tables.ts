import type {Language} from '@workplace/core';

export interface UserRow {
  id: string;
  email: string;
  name: string;
  avatarUrl: string | null;
  timeZone: string | null;
  region: string | null;
  language: Language | null;
  createdAt: number;
}

export interface AccountTables {
  secrets: {name: string; value: string};
  users: UserRow;
  signInCodes: {email: string; hash: string; triesLeft: number; expiresAt: number};
  spareCodes: {email: string; hash: string; expiresAt: number};
  sessions: {
    id: string;
    userId: string;
    refreshHash: string;
    previousHash: string | null;
    expiresAt: number;
  };
}
