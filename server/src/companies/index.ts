import {randomInt} from 'node:crypto';
import type {SelectQueryBuilder} from 'kysely';
import {refuse, type Page} from '@workplace/core';
import {
  companiesApi,
  companyRefusals,
  INVITE_CODE_LENGTH,
  type Member,
} from '@workplace/core/companies';
import {HOUR, toIso} from '@workplace/core/time';
import {countGuess, type GuessLimits} from '../accounts/guesses';
import type {Area} from '../area';
import type {Reader} from '../db/database';
import {mapPage, paged} from '../db/paging';
import {createOnce} from '../db/records';
import type {Tables} from '../db/schema';
import {keepApart} from '../sample/apart';
import {
  abandon,
  announceMembers,
  changeMember,
  endMembership,
  enrol,
  holdMembers,
  readmit,
} from './membership';
import {barredFrom, membershipsIn, requireMembers, showCompany} from './queries';

/** Without 0, O, 1, I and L, which are mistaken for one another. */
const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const JOIN_TRIES: GuessLimits = {
  name: 'join',
  perGuesser: {limit: 20, perMs: HOUR},
  missesPerAddress: 5000,
};
const MEMBERS_PER_PAGE = 1000;

const newInviteCode = (): string =>
  Array.from({length: INVITE_CODE_LENGTH}, () =>
    INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length)),
  ).join('');

type MemberRow = Omit<Member, 'joinedAt'> & {joinedAt: number};

const membersIn = (
  reader: Reader,
  companyId: string,
): SelectQueryBuilder<Tables, 'memberships' | 'users', MemberRow> =>
  membershipsIn(reader, companyId)
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'name', 'email', 'avatarUrl', 'role', 'superiorId', 'joinedAt']);

const pageByName = <Row extends {name: string; userId: string}>(
  people: SelectQueryBuilder<Tables, 'memberships' | 'users', Row>,
  cursor: string | undefined,
): Promise<Page<Row>> =>
  paged(people, cursor, {
    by: ['users.name', 'users.id'],
    type: 'text',
    direction: 'asc',
    keyOf: row => [row.name, row.userId],
    size: MEMBERS_PER_PAGE,
  });

const toMember = (row: MemberRow): Member => ({...row, joinedAt: toIso(row.joinedAt)});

export const companies: Area = {
  routes(serve, {db, areas}) {
    serve(companiesApi.create, ({actor, body}) =>
      db.write(tx =>
        createOnce(tx, {
          id: body.id,
          find: id =>
            tx.sql.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirst(),
          isOwn: row =>
            row.createdBy === actor.userId && row.id === actor.companyId && actor.role === 'admin',
          create: async id => {
            const row = {...body, id, inviteCode: newInviteCode(), createdBy: actor.userId};
            await tx.sql.insertInto('companies').values(row).execute();
            await enrol(tx, areas, id, actor.userId, 'admin');
            return row;
          },
        }),
      ),
    );

    serve(companiesApi.join, async ({actor: {userId, email}, body, address}) => {
      const invited = await db.write(async tx => {
        const company = await tx.sql
          .selectFrom('companies')
          .select(['id', 'createdBy'])
          .where('inviteCode', '=', body.inviteCode)
          .executeTakeFirst();
        await countGuess(tx, JOIN_TRIES, {guesser: userId, address: address(), right: !!company});
        return company;
      });
      if (!invited) {
        throw companyRefusals.unknownInviteCode();
      }
      return db.write(async tx => {
        await holdMembers(tx, invited.id);
        if ((await showCompany(tx, invited.id, 'admin')).inviteCode !== body.inviteCode) {
          throw companyRefusals.unknownInviteCode();
        }
        await keepApart(tx, email, invited.createdBy);
        return showCompany(tx, invited.id, await enrol(tx, areas, invited.id, userId, 'member'));
      });
    });

    serve(companiesApi.renewInviteCode, ({actor: {companyId, userId, role}}) =>
      db.write(async tx => {
        // An abandoned company must not get a working code again.
        await holdMembers(tx, companyId);
        await requireMembers(tx, companyId, [userId]);
        await tx.sql
          .updateTable('companies')
          .set({inviteCode: newInviteCode()})
          .where('id', '=', companyId)
          .execute();
        await announceMembers(tx, companyId);
        return showCompany(tx, companyId, role);
      }),
    );

    serve(companiesApi.abandon, async ({actor, params}) => {
      if (params.id !== actor.companyId) {
        throw refuse.notFound();
      }
      await db.write(tx => abandon(tx, areas, actor));
      return {};
    });

    serve(companiesApi.members, async ({actor, query}) => {
      const page = await pageByName(membersIn(db, actor.companyId), query.cursor);
      return mapPage(page, toMember);
    });

    serve(companiesApi.updateMember, ({actor: {companyId}, params: {userId}, body}) =>
      db.write(async tx => {
        await changeMember(tx, companyId, userId, body);
        const member = membersIn(tx, companyId).where('userId', '=', userId);
        return toMember(await member.executeTakeFirstOrThrow());
      }),
    );

    serve(companiesApi.removeMember, async ({actor, params: {userId}}) => {
      if (actor.role !== 'admin' && userId !== actor.userId) {
        throw refuse.adminOnly();
      }
      await db.write(tx => endMembership(tx, areas, actor, userId));
      return {};
    });

    serve(companiesApi.removed, async ({actor, query}) => {
      const people = barredFrom(db, actor.companyId)
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select(['userId', 'name', 'email', 'avatarUrl', 'leftAt']);
      const page = await pageByName(people, query.cursor);
      return mapPage(page, row => ({...row, removedAt: toIso(Number(row.leftAt))}));
    });

    serve(companiesApi.readmit, async ({actor, params}) => {
      await db.write(tx => readmit(tx, actor.companyId, params.userId));
      return {};
    });
  },
};
