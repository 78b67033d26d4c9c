import {email, say, wordedIn, type Text} from '@workplace/core';
import {customerFields, phoneKeyOf, searchTermsOf} from '@workplace/core/customers';
import type {Actor} from '../../../accounts/actor';
import type {Checked} from '../../editing';
import {instantOf} from './dates';
import {TEXT_FIELDS, type Entry} from './entry';
import {identityOf, type Identity} from './identity';
import {FIELD_NAMES, REASONS} from './reasons';

export interface Candidate extends Checked {
  identity: Identity;
  notes: string[];
}

/** From twelve digits a spreadsheet shows 4.41235E+11, and saving that again leaves 441235000000. */
const ROUNDED = /^[+-]?\d(?:[.,]\d+)?e\+?\d+$|^\d{6}0{6,}$/i;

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
  const nextFollowUpAt = entry.nextFollowUp
    ? instantOf(entry.nextFollowUp, timeZone, entry.dateOrder)
    : undefined;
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
