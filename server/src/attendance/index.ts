import {attendanceApi, judge, totalsOf} from '@workplace/core/attendance';
import {monthRange} from '@workplace/core/time';
import type {Area} from '../area';
import {maySeeAttendance, subjectOf} from './access';
import {serveAdjustments} from './adjustments';
import {judgeDays, loadFullFacts} from './facts';
import {readLedger} from './ledger';
import {recordPunch} from './ownPunches';
import {policyOf} from './policy';
import {findPunch, toPunch} from './punchStore';

export const attendance: Area = {
  routes(serve, context) {
    const {db} = context;

    serve(attendanceApi.punch, ({actor, body}) => db.write(tx => recordPunch(tx, actor, body)));

    serve(attendanceApi.trail, async ({actor, query}) => {
      const userId = await subjectOf(db, actor, query.userId);
      const policy = await policyOf(db, actor.companyId);
      const range = {from: query.date, to: query.date};
      const facts = (await loadFullFacts(db, policy, [userId], range))(userId);
      const items = judge(policy.rulebook, facts, range, Date.now()).flatMap(day =>
        day.punches.map(judged => toPunch(judged.punch, day.date, judged)),
      );
      return {items, nextCursor: null};
    });

    serve(attendanceApi.days, async ({actor, query}) => {
      const userId = await subjectOf(db, actor, query.userId);
      const policy = await policyOf(db, actor.companyId);
      const days = await judgeDays(db, policy, userId, monthRange(query.month));
      return {days, totals: totalsOf(days)};
    });

    serve(attendanceApi.ledger, async ({actor, query}) => {
      const userId = await subjectOf(db, actor, query.userId);
      return readLedger(db, await policyOf(db, actor.companyId), userId, query);
    });

    serveAdjustments(serve, context);
  },

  mediaGuards: {
    async punch({db}, actor, id) {
      const punch = await findPunch(db, id);
      return punch?.companyId === actor.companyId && maySeeAttendance(db, actor, punch.userId);
    },
  },
};
