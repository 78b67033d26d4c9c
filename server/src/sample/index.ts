import {refuse} from '@workplace/core';
import {isSampleEmail, sampleApi} from '@workplace/core/sample';
import {startSession} from '../accounts/sessions';
import {readMe} from '../accounts/users';
import type {Area} from '../area';
import {deleteOldSamples} from './expiry';
import {inProcess} from './inProcess';
import {addVisitorsSite} from './rules';
import {leadsFor} from './company';

export const sample: Area = {
  routes(serve, context) {
    const {db, settings} = context;
    if (!settings.standIn) {
      return;
    }

    serve(sampleApi.enter, async ({body: {as, timeZone}, language}) => {
      const visit = {now: Date.now(), timeZone, language};
      const userId = (await db.write(tx => leadsFor(context, tx, visit)))[as];
      return {...(await startSession(context, userId)), user: await readMe(db, userId)};
    });

    serve(sampleApi.addSite, async ({actor, body}) => {
      if (!isSampleEmail(actor.email)) {
        throw refuse.forbidden();
      }
      await db.write(async tx => {
        await tx.lock('sample');
        await addVisitorsSite(inProcess(context, tx), actor, body);
      });
      return {};
    });
  },

  // Deleting a user reads whole tables, which a real company's punches should not wait for.
  cleanUp: async context => (context.settings.standIn ? deleteOldSamples(context) : undefined),
};
