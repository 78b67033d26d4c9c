import {customersApi as api, reminderOf} from '@workplace/core/customers';
import type {Area} from '../area';
import {mapPage, paged} from '../db/paging';
import {readCustomer, writeAs} from './access';
import {assignCustomers, releaseCustomers} from './assignment';
import {ownVersions, readCopies} from './copies';
import {createCustomer, editCustomer, removeCustomer, setStatus} from './editing';
import {followUpsShown, logFollowUp, setNextTime, snooze} from './followUps';
import {listCustomers} from './lists';
import {dueFollowUps} from './reminders';

export const customers: Area = {
  routes(serve, {db}) {
    serve(api.list, ({actor, query}) => listCustomers(db, actor, query));
    serve(api.get, ({actor, params}) => readCustomer(db, actor, params.id));
    serve(api.own, ({actor}) => ownVersions(db, actor));
    serve(api.copies, async ({actor, body}) => ({items: await readCopies(db, actor, body.ids)}));

    serve(api.create, ({actor, body}) =>
      writeAs(db, actor, (tx, me) => createCustomer(tx, me, body)),
    );
    serve(api.update, ({actor, params, body}) =>
      writeAs(db, actor, (tx, me) => editCustomer(tx, me, params.id, body)),
    );
    serve(api.reserve, ({actor, params}) =>
      writeAs(db, actor, (tx, me) => setStatus(tx, me, params.id, 'reserve')),
    );
    serve(api.restore, ({actor, params}) =>
      writeAs(db, actor, (tx, me) => setStatus(tx, me, params.id, 'active')),
    );
    serve(api.remove, ({actor, params}) =>
      writeAs(db, actor, (tx, me) => removeCustomer(tx, me, params.id)),
    );

    serve(api.assign, ({actor, params, body}) =>
      writeAs(db, actor, async (tx, me) => {
        await assignCustomers(tx, me, [params.id], body.ownerId);
        return readCustomer(tx, me, params.id);
      }),
    );
    serve(api.assignMany, async ({actor, body}) => {
      await writeAs(db, actor, (tx, me) => assignCustomers(tx, me, body.ids, body.ownerId));
      return {};
    });

    serve(api.snooze, ({actor, params, body}) =>
      writeAs(db, actor, (tx, me) => snooze(tx, me, params.id, body)),
    );
    serve(api.plan, ({actor, params, body}) =>
      writeAs(db, actor, (tx, me) => setNextTime(tx, me, params.id, body)),
    );
    serve(api.log, ({actor, body}) => writeAs(db, actor, (tx, me) => logFollowUp(tx, me, body)));
    serve(api.followUps, async ({actor, query}) => {
      const {id} = await readCustomer(db, actor, query.customerId);
      const log = db.sql.selectFrom('followUps').selectAll().where('customerId', '=', id);
      const page = await paged(log, query.cursor, {
        by: ['at', 'id'],
        type: 'number',
        direction: 'desc',
        keyOf: row => [row.at, row.id],
      });
      return mapPage(page, await followUpsShown(db, page.items));
    });
  },
  onDeparture: releaseCustomers,
  reminders: async ({db}, actor, until) => (await dueFollowUps(db, actor, until)).map(reminderOf),
};
