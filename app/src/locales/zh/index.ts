import {account} from './account';
import {announcements} from './announcements';
import {approvals} from './approvals';
import {common} from './common';
import {customerTools} from './customerTools';
import {customers} from './customers';
import {home} from './home';
import {learning} from './learning';
import {members} from './members';
import {notes} from './notes';
import {objectives} from './objectives';
import {punching} from './punching';
import {reports} from './reports';
import {rules} from './rules';
import {sample} from './sample';
import {settings} from './settings';
import {statistics} from './statistics';
import {talk} from './talk';
import {tasks} from './tasks';

export const zh = {
  account,
  announcements,
  approvals,
  common,
  customerTools,
  customers,
  home,
  learning,
  members,
  notes,
  objectives,
  punching,
  reports,
  rules,
  sample,
  settings,
  statistics,
  talk,
  tasks,
};
