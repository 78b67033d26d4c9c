import {attendanceApi, Rulebook, rulesApi} from '@workplace/core/attendance';
import {OFFICE_RULE} from '../support/people';

export const rule = fields => ({...OFFICE_RULE, ...fields});
export const create = (admin, fields) => admin.call(rulesApi.create, {body: rule(fields)});
export const change = (admin, id, fields) =>
  admin.call(rulesApi.addVersion, {params: {id}, body: rule(fields)});

/** The names of the rules that a person follows on days of June. */
export async function followed(person, ...days) {
  const query = {from: '2026-06-01', to: '2026-06-30'};
  const {setup, assignments} = await person.call(attendanceApi.ledger, {query});
  const timetable = new Rulebook(setup).timetable(assignments);
  return days.map(day => timetable.on(`2026-06-${day}`).version.name);
}
