import {SAMPLE_DOMAIN, type SamplePart} from '@workplace/core/sample';
import {dateAt} from '@workplace/core/time';
import {digest} from '../accounts/tokens';
import type {Context} from '../area';
import {membershipOf} from '../companies/queries';
import type {Transaction} from '../db/database';
import {addAttendance} from './attendance';
import {LEADS} from './cast';
import {addCustomers} from './customers';
import {inProcess} from './inProcess';
import {addOfficeLife} from './office';
import {addRequests} from './requests';
import {setRules} from './rules';
import {beginStory, type Visit} from './story';

type Leads = Record<SamplePart, string>;

async function makeSample(
  context: Context,
  tx: Transaction,
  visit: Visit,
  domain: string,
): Promise<Leads> {
  const story = await beginStory(inProcess(context, tx), visit, domain);
  await addAttendance(story, await setRules(story));
  await addRequests(story);
  await addCustomers(story);
  await addOfficeLife(story);
  return {admin: story.ids[LEADS.admin], employee: story.ids[LEADS.employee]};
}

async function findUser({sql}: Transaction, email: string): Promise<string | undefined> {
  return (await sql.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())
    ?.id;
}

async function stillPlayTheirParts(tx: Transaction, leads: Leads): Promise<boolean> {
  const admin = await membershipOf(tx, leads.admin);
  const employee = await membershipOf(tx, leads.employee);
  return admin?.role === 'admin' && admin.companyId === employee?.companyId;
}

/**
 * The two people whom a visitor can play. Each day, zone and language has a company of its own, and
 * another is made if a visitor has removed either of them.
 */
export async function leadsFor(context: Context, tx: Transaction, visit: Visit): Promise<Leads> {
  const {now, timeZone, language} = visit;
  await tx.lock('sample');
  for (let take = 0; ; take++) {
    const key = digest(
      context.signingKey,
      'sample',
      [dateAt(now, timeZone), timeZone, language, take].join(),
    );
    const domain = `${Buffer.from(key, 'base64url').toString('hex', 0, 3)}.${SAMPLE_DOMAIN}`;
    const admin = await findUser(tx, `${LEADS.admin}@${domain}`);
    const employee = await findUser(tx, `${LEADS.employee}@${domain}`);
    if (!admin || !employee) {
      return makeSample(context, tx, visit, domain);
    }
    if (await stillPlayTheirParts(tx, {admin, employee})) {
      return {admin, employee};
    }
  }
}
