import {APPROVAL_ENDINGS, approvalsApi} from '@workplace/core/approvals';
import {isMember} from '../accounts/actor';
import type {Area} from '../area';
import {countOf} from '../db/counting';
import {mapPage, paged} from '../db/paging';
import {endRequest, redirectRequest, settleDeparture} from './deciding';
import {fileRequest} from './filing';
import {listed, toApprove, visibleApproval, withoutApprover} from './queries';
import {approvalReminders} from './reminders';
import {presenterFor, showApproval} from './show';

export const approvals: Area = {
  routes(serve, {db}) {
    serve(approvalsApi.create, async ({actor, body}) =>
      showApproval(db, await db.write(tx => fileRequest(tx, actor, body))),
    );

    serve(approvalsApi.list, async ({actor, query: {list, cursor}}) => {
      const page = await paged(listed(db, actor, list).selectAll(), cursor, {
        by: ['approvals.createdAt', 'approvals.id'],
        type: 'number',
        direction: list === 'toApprove' ? 'asc' : 'desc',
        keyOf: row => [row.createdAt, row.id],
      });
      return mapPage(page, await presenterFor(db, actor.companyId, page.items));
    });

    serve(approvalsApi.waiting, async ({actor}) => ({
      toApprove: await countOf(toApprove(db, actor)),
      withoutApprover: await countOf(withoutApprover(db, actor)),
    }));

    serve(approvalsApi.read, async ({actor, params}) =>
      showApproval(db, await visibleApproval(db, actor, params.id)),
    );

    for (const ending of APPROVAL_ENDINGS) {
      serve(approvalsApi[ending], async ({actor, params: {id}, body: {comment}}) =>
        showApproval(db, await db.write(tx => endRequest(tx, actor, id, ending, comment || null))),
      );
    }

    serve(approvalsApi.redirect, async ({actor, params: {id}, body: {approverId}}) =>
      showApproval(db, await db.write(tx => redirectRequest(tx, actor, id, approverId))),
    );
  },

  onDeparture: settleDeparture,

  reminders: async ({db}, actor) => (isMember(actor) ? approvalReminders(db, actor) : []),
};
