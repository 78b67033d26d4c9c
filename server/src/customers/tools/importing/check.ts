import moment from 'moment';
import {date, email, instant, say, timeOfDay, wordedIn, type Text} from '@workplace/core';
import {customerFields, MORNING, phoneKeyOf, searchTermsOf} from '@workplace/core/customers';
import {instantAt, toIso} from '@workplace/core/time';
import type {Actor} from '../../../accounts/actor';
import type {Checked} from '../../editing';
import {TEXT_FIELDS, type Entry} from './entry';
import {identityOf, type Identity} from './known';
import {FIELD_NAMES, REASONS} from './reasons';

export interface Candidate extends Checked {
  identity: Identity;
  notes: string[];
}

/** From twelve digits a spreadsheet shows 4.41235E+11, and saving that again leaves 441235000000. */
const ROUNDED = /^[+-]?\d(?:[.,]\d+)?e\+?\d+$|^\d{6}0{6,}$/i;
const DATE_AND_TIME = /^(.{6,30}?)(?:[ T](\d\d?:\d\d)(?::\d\d)?)?$/;
const DATE_FORMATS = [
  'YYYY M D',
  'D M YYYY',
  'M D YYYY',
  'D MMM YYYY',
  'MMM D YYYY',
  'D MMMM YYYY',
  'MMMM D YYYY',
];

/** Null unless it can be read in just one way: 03/04/2026 is in March or April, by who wrote it. */
function instantOf(text: string, zone: string): string | null {
  const [, day = '', time = MORNING] = DATE_AND_TIME.exec(text) ?? [];
  const words = day
    .replace(/[-/., 年月日]+/g, ' ')
    .replace(/\b0(?=\d\b)/g, '')
    .trim();
  const readings = new Set(
    DATE_FORMATS.map(format => moment.utc(words, format, true))
      .filter(reading => reading.isValid())
      .map(reading => reading.format('YYYY-MM-DD')),
  );
  const on = readings.size === 1 && date.safeParse([...readings][0]).data;
  const at = timeOfDay.safeParse(time.padStart(5, '0')).data;
  if (on && at) {
    return toIso(instantAt(on, at, zone));
  }
  return instant.safeParse(text).success ? toIso(Date.parse(text)) : null;
}

const oneLine = (text = ''): string =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** What an entry would be stored as, or the reason why it cannot be. */
export function checkEntry(entry: Entry, {language, region, timeZone}: Actor): Candidate | string {
  const about = (reason: Text, value = ''): string =>
    say(reason, language, {value: value.slice(0, 60)});
  const [name, org, title, phone = '', mailbox = '', addressText] = TEXT_FIELDS.map(field =>
    oneLine(entry[field]),
  );
  if (entry.fault || !(name || org)) {
    return about(entry.fault ?? REASONS.noName);
  }
  if (ROUNDED.test(phone)) {
    return about(REASONS.roundedPhone, phone);
  }
  const nextFollowUpAt = entry.nextFollowUp ? instantOf(entry.nextFollowUp, timeZone) : undefined;
  if (nextFollowUpAt === null) {
    return about(REASONS.unclearTime, entry.nextFollowUp);
  }
  // A number that passed through a column of decimals ends in ".0".
  const number = phone.replace(/^(\d+)\.0$/, '$1');
  const phoneKey = phoneKeyOf(number, region);
  const address = mailbox
    ? email.safeParse(mailbox.replace(/^mailto:/i, '').split(/[;,]/)[0]).data
    : undefined;
  const {data: fields, error} = customerFields.safeParse(
    {
      name: name || org,
      org: org || null,
      title: title || null,
      phone: phoneKey && number,
      email: address ?? null,
      addressText: addressText || null,
      tags: entry.tags,
      nextFollowUpAt,
    },
    wordedIn(language),
  );
  if (!fields) {
    const [issue] = error.issues;
    const field = FIELD_NAMES[String(issue?.path[0])]?.[language] ?? '';
    return say(REASONS.invalid, language, {field, problem: issue?.message ?? ''});
  }
  const notes = [
    ...(phone && !phoneKey ? [about(REASONS.noDigits, phone)] : []),
    ...(mailbox && !address ? [about(REASONS.badEmail, mailbox)] : []),
  ];
  const person = {
    name: fields.name,
    org: fields.org ?? null,
    phone: fields.phone ?? null,
    phoneKey,
  };
  const terms = searchTermsOf({...person, tags: fields.tags ?? []});
  return {fields, phoneKey, terms, identity: identityOf({...person, email: address}), notes};
}
