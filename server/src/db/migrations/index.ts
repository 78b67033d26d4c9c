import type {Transaction} from '../database';
import {up as foundation} from './0001-foundation';
import {up as attendance} from './0002-attendance';
import {up as approvals} from './0003-approvals';
import {up as customers} from './0004-customers';
import {up as tasks} from './0005-tasks';
import {up as reports} from './0006-reports';
import {up as announcements} from './0007-announcements';
import {up as objectives} from './0008-objectives';
import {up as talk} from './0009-talk';
import {up as notes} from './0010-notes';
import {up as learning} from './0011-learning';
import {up as customerTools} from './0012-customer-tools';
import {up as monthSummaries} from './0013-month-summaries';
import {up as office} from './0014-office';
import {up as customerFilters} from './0015-customer-filters';
import {up as reviewsAndRetiredRules} from './0016-reviews-and-retired-rules';
import {up as safeDefaults} from './0017-safe-defaults';
import {up as searchIndex} from './0018-search-index';

/** In order. A released migration is never edited: add another. */
export const migrations: Record<string, (tx: Transaction) => Promise<void>> = {
  '0001-foundation': foundation,
  '0002-attendance': attendance,
  '0003-approvals': approvals,
  '0004-customers': customers,
  '0005-tasks': tasks,
  '0006-reports': reports,
  '0007-announcements': announcements,
  '0008-objectives': objectives,
  '0009-talk': talk,
  '0010-notes': notes,
  '0011-learning': learning,
  '0012-customer-tools': customerTools,
  '0013-month-summaries': monthSummaries,
  '0014-office': office,
  '0015-customer-filters': customerFilters,
  '0016-reviews-and-retired-rules': reviewsAndRetiredRules,
  '0017-safe-defaults': safeDefaults,
  '0018-search-index': searchIndex,
};
