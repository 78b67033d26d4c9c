import {
  attendanceApi,
  attendanceRefusals,
  judge,
  type AdjustmentFact,
  type Day,
} from '@workplace/core/attendance';
import type {Context} from '../area';
import type {Transaction} from '../db/database';
import {createOnce, found} from '../db/records';
import {publish} from '../events/publish';
import type {Serve} from '../http/serve';
import {subjectOf} from './access';
import {requireOpenOn, requireUndisturbed} from './closed';
import {enterPunch} from './enteredPunches';
import {loadFacts} from './facts';
import {revisePolicy} from './policy';
import type {AdjustmentRow} from './tables';

function appliesTo(day: Day, {kind, target}: AdjustmentFact): boolean {
  switch (kind) {
    case 'setAsidePunch':
      return day.punches.some(one => one.punch.id === target && one.role !== 'setAside');
    case 'setAsideLeave':
      return day.covers.some(cover => cover.absence.id === target && !cover.setAside);
    case 'excuse':
      return day.exceptions.some(exception => exception === target);
  }
}

/** Stores an adjustment, new or undone, unless that would change a closed month. */
function save(tx: Transaction, row: AdjustmentRow): Promise<AdjustmentRow> {
  const {userId, date} = row;
  return revisePolicy(tx, row.companyId, async policy => {
    const {rulebook} = policy;
    requireOpenOn(rulebook, date);
    const range = {from: date, to: date};
    const facts = (await loadFacts(tx, policy, [userId], range))(userId);
    const others = facts.adjustmentHistory.filter(one => !one.undoneAt && one.id !== row.id);
    const stands = row.undoneAt
      ? others.length < facts.adjustments.length
      : judge(rulebook, facts, range, Date.now()).some(day => appliesTo(day, row));
    if (!stands) {
      throw attendanceRefusals.nothingToAdjust();
    }
    requireUndisturbed(rulebook, date, facts, {
      ...facts,
      adjustments: row.undoneAt ? others : [...others, row],
    });
    await tx.sql
      .insertInto('adjustments')
      .values(row)
      .onConflict(clash => clash.column('id').doUpdateSet(row))
      .execute();
    await publish(tx, [userId], {type: 'attendance.changed'});
    return row;
  });
}

const findAdjustment = ({sql}: Transaction, id: string): Promise<AdjustmentRow | undefined> =>
  sql.selectFrom('adjustments').selectAll().where('id', '=', id).executeTakeFirst();

export function serveAdjustments(serve: Serve, {db}: Context): void {
  serve(attendanceApi.addPunch, ({actor, body}) =>
    db.write(async tx =>
      enterPunch(tx, {
        id: body.id,
        companyId: actor.companyId,
        userId: await subjectOf(tx, actor, body.userId),
        kind: body.kind,
        at: Date.parse(body.at),
        flag: 'added',
        enteredBy: actor.userId,
        reason: body.reason,
      }),
    ),
  );

  serve(attendanceApi.adjust, ({actor, body}) =>
    db.write(tx =>
      createOnce(tx, {
        id: body.id,
        find: id => findAdjustment(tx, id),
        isOwn: row => row.madeBy === actor.userId && row.companyId === actor.companyId,
        create: async id =>
          save(tx, {
            ...body,
            id,
            companyId: actor.companyId,
            userId: await subjectOf(tx, actor, body.userId),
            madeBy: actor.userId,
            madeAt: Date.now(),
            undoReason: null,
            undoneBy: null,
            undoneAt: null,
          }),
      }),
    ),
  );

  serve(attendanceApi.undoAdjustment, ({actor, params, body}) =>
    db.write(async tx => {
      const row = await findAdjustment(tx, params.id);
      const own = found(row?.companyId === actor.companyId ? row : undefined);
      await save(tx, {
        ...own,
        undoReason: body.reason,
        undoneBy: actor.userId,
        undoneAt: Date.now(),
      });
      return {};
    }),
  );
}
