// The next follow-up time. The server applies these to what it stores, and the phone to what still
// waits in its queue. Each act carries the time at which it was made, so one that arrives late
// takes its place in history rather than undoing what came after it.
import moment from 'moment';
import {dateAt, DAY, instantAt, timeAt, toIso} from '../time';
import type {CustomerFilter} from './api';
import type {Cadence, Customer, Plan} from './customer';

/** Where nobody has chosen a time of day yet. */
export const MORNING = '09:00';
export const COLD_AFTER_MS = 30 * DAY;
const NOTE_LENGTH = 200;

/** When something was done, and the zone of whoever did it. */
export interface Act {
  at: number;
  zone: string;
}

export interface Contact extends Act {
  text: string;
  /** The next time, if one was chosen in the same step. */
  next?: string | null;
}

export const emptyPlan = (zone: string): Plan => ({
  nextFollowUpAt: null,
  nextSource: null,
  decidedAt: null,
  cadence: null,
  usualTime: MORNING,
  usualZone: zone,
  lastContactAt: null,
  lastNote: null,
});

const isAfter = (instant: string | null, at: number): instant is string =>
  instant !== null && Date.parse(instant) > at;

const isOvertaken = (plan: Plan, at: number): boolean =>
  isAfter(plan.decidedAt, at) || isAfter(plan.lastContactAt, at);

const isLaterDay = (instant: string, {at, zone}: Act): boolean =>
  Date.parse(instant) > at && dateAt(Date.parse(instant), zone) > dateAt(at, zone);

function byCadence<P extends Plan>(plan: P, contactAt: number): P {
  const {cadence, usualTime, usualZone} = plan;
  if (!cadence) {
    return {...plan, nextFollowUpAt: null, nextSource: null};
  }
  const date = moment.utc(dateAt(contactAt, usualZone)).add(cadence.every, cadence.unit);
  const next = instantAt(toIso(date.valueOf()).slice(0, 10), usualTime, usualZone);
  return {...plan, nextFollowUpAt: toIso(next), nextSource: 'cadence'};
}

/** A contact spares only a time that a person chose for a later day. */
function answered<P extends Plan>(plan: P, contact: Act): P {
  const {nextSource, nextFollowUpAt} = plan;
  const stays = nextSource === 'chosen' && nextFollowUpAt && isLaterDay(nextFollowUpAt, contact);
  return stays ? plan : byCadence(plan, contact.at);
}

/** A person sets the next time, or with null removes it. */
export function afterChoice<P extends Plan>(plan: P, next: string | null, {at, zone}: Act): P {
  if (isAfter(plan.decidedAt, at)) {
    return plan;
  }
  const chosen: P = {
    ...plan,
    decidedAt: toIso(at),
    nextFollowUpAt: next && toIso(Date.parse(next)),
    nextSource: next ? 'chosen' : null,
    ...(next && {usualTime: timeAt(Date.parse(next), zone), usualZone: zone}),
  };
  return isAfter(plan.lastContactAt, at)
    ? answered(chosen, {at: Date.parse(plan.lastContactAt), zone})
    : chosen;
}

export function afterSnooze<P extends Plan>(plan: P, until: string, at: number): P {
  if (!plan.nextFollowUpAt || isOvertaken(plan, at)) {
    return plan;
  }
  const nextFollowUpAt = toIso(Date.parse(until));
  return {...plan, nextFollowUpAt, nextSource: 'snooze', decidedAt: toIso(at)};
}

export function afterLog<P extends Plan>(plan: P, contact: Contact): P {
  const lastNote = [...contact.text].slice(0, NOTE_LENGTH).join('') || plan.lastNote;
  const noted = isAfter(plan.lastContactAt, contact.at)
    ? plan
    : {...plan, lastContactAt: toIso(contact.at), lastNote};
  if (contact.next) {
    return afterChoice(noted, contact.next, contact);
  }
  return isOvertaken(plan, contact.at) ? noted : answered(noted, contact);
}

/** A time that the old cadence had set is counted again by the new one. */
export function afterCadence<P extends Plan>(plan: P, cadence: Cadence | null): P {
  return cadence && plan.nextSource === 'cadence' && plan.lastContactAt
    ? byCadence({...plan, cadence}, Date.parse(plan.lastContactAt))
    : {...plan, cadence};
}

/** The due time that a contact answers: one that had passed or fell on its day. */
export function dueTimeAnswered(plan: Plan, contact: Act): string | null {
  const due = plan.nextFollowUpAt;
  return due && !isOvertaken(plan, contact.at) && !isLaterDay(due, contact) ? due : null;
}

export const quietSince = (customer: Customer): number =>
  Date.parse(customer.lastContactAt ?? customer.createdAt);

export function passesFilter(customer: Customer, filter: CustomerFilter, now: number): boolean {
  const next = customer.nextFollowUpAt;
  const passes = {
    due: next !== null && Date.parse(next) <= now,
    unplanned: next === null,
    cold: next === null && quietSince(customer) <= now - COLD_AFTER_MS,
  };
  return customer.status === 'active' && passes[filter];
}
