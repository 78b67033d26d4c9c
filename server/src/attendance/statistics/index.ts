import {statisticsApi} from '@workplace/core/attendance';
import type {Area} from '../../area';
import {closeMonth, readMonth, reopenMonth} from './closing';
import {listFlagged, setReviewed} from './flagged';
import {teamOf} from './roster';
import {exportAttendance, exportPunches} from './sheets';
import {prepareMonths} from './summaries';
import {readTable, readTrend} from './table';
import {countToday, listToday} from './today';

export const statistics: Area = {
  routes(serve, context) {
    const {db} = context;

    serve(statisticsApi.team, async ({actor, query}) =>
      readTable(context, await teamOf(db, actor), query, query.cursor),
    );

    serve(statisticsApi.today, async ({actor}) => countToday(db, await teamOf(db, actor)));

    serve(statisticsApi.todayPeople, async ({actor, params, query}) =>
      listToday(db, await teamOf(db, actor), params.group, query.cursor),
    );

    serve(statisticsApi.trend, async ({actor, query}) => ({
      points: await readTrend(context, await teamOf(db, actor), query),
    }));

    serve(statisticsApi.flagged, async ({actor, query}) =>
      listFlagged(db, await teamOf(db, actor), query),
    );

    serve(statisticsApi.review, async ({actor, body}) => {
      await db.write(tx => setReviewed(tx, actor, body));
      return {};
    });

    serve(statisticsApi.month, ({actor, params}) =>
      readMonth(context, actor.companyId, params.month),
    );

    serve(statisticsApi.close, async ({actor, params}) => {
      await db.write(tx => closeMonth(tx, actor, params.month));
      return {};
    });

    serve(statisticsApi.reopen, async ({actor, params, body}) => {
      await db.write(tx => reopenMonth(tx, actor, params.month, body.reason || null));
      return {};
    });
  },

  exporters: {punches: exportPunches, attendance: exportAttendance},
  cleanUp: prepareMonths,
};
