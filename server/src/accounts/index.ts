import {accountsApi} from '@workplace/core/accounts';
import type {Area} from '../area';
import {wasEverMember} from '../companies/queries';
import {holdMedia} from '../media/hold';
import {redeemCode, sendCode} from './codes';
import {endSession, refreshSession, startSession} from './sessions';
import {readMe, userIdFor} from './users';

export const accounts: Area = {
  routes(serve, context) {
    const {db, settings} = context;

    serve(accountsApi.health, async () => ({
      product: 'workplace' as const,
      standIn: settings.standIn,
    }));

    serve(accountsApi.requestCode, async ({body, language}) => {
      await sendCode(context, body.email, language);
      return {standIn: settings.standIn};
    });

    serve(accountsApi.verify, async ({body, address}) => {
      await redeemCode(context, {...body, address: address()});
      const userId = await db.write(tx => userIdFor(tx, body.email));
      return {...(await startSession(context, userId)), user: await readMe(db, userId)};
    });

    serve(accountsApi.refresh, ({body}) => refreshSession(context, body.refreshToken));

    serve(accountsApi.signOut, async ({body}) => {
      await endSession(context, body.refreshToken);
      return {};
    });

    serve(accountsApi.me, ({actor}) => readMe(db, actor.userId));

    serve(accountsApi.updateMe, ({actor: {userId}, body}) =>
      db.write(async tx => {
        if (body.avatarUrl !== undefined) {
          await holdMedia(tx, userId, {kind: 'avatar', id: userId}, {image: [body.avatarUrl]});
        }
        if (Object.keys(body).length > 0) {
          await tx.sql.updateTable('users').set(body).where('id', '=', userId).execute();
        }
        return readMe(tx, userId);
      }),
    );
  },

  mediaGuards: {
    avatar: async ({db}, actor, userId) =>
      userId === actor.userId ||
      (actor.companyId !== null && (await wasEverMember(db, actor.companyId, userId))),
  },

  cleanUp: ({db}) =>
    db.write(async ({sql}) => {
      await sql.deleteFrom('sessions').where('expiresAt', '<', Date.now()).execute();
      await sql.deleteFrom('signInCodes').where('expiresAt', '<', Date.now()).execute();
      await sql.deleteFrom('spareCodes').where('expiresAt', '<', Date.now()).execute();
      await sql.deleteFrom('allowances').where('resetsAt', '<', Date.now()).execute();
    }),
};
