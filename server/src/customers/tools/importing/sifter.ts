import {say, type ParsedOf} from '@workplace/core';
import {IMPORT_SAMPLE, type importApi, type ImportRemark} from '@workplace/core/customers/tools';
import type {Actor} from '../../../accounts/actor';
import type {Reader} from '../../../db/database';
import {duplicateWarning} from '../../duplicates';
import type {Candidate} from './check';
import type {Entry} from './entry';
import {Register} from './identity';
import {storedLike, type Stored} from './known';
import {REASONS} from './reasons';
import type {CheckedEntry} from './steps';

export type ImportOptions = ParsedOf<typeof importApi.run>['query'];

/** Decides, batch by batch, which rows of one file are new, and keeps the reasons for the rest. */
export class Sifter {
  created = 0;
  readonly sample: Candidate['fields'][] = [];
  readonly skipped: ImportRemark[] = [];
  readonly notes: ImportRemark[] = [];
  sharingPhones = 0;
  private readonly inFile = new Register<Entry>();
  private readonly firstWithPhone = new Map<string | null, Entry>();

  constructor(
    private readonly actor: Actor,
    private readonly options: ImportOptions,
  ) {}

  async sift(reader: Reader, checked: readonly CheckedEntry[]): Promise<Candidate[]> {
    const {actor, options} = this;
    const candidates = checked.flatMap(({candidate}) =>
      typeof candidate === 'string' ? [] : candidate.identity,
    );
    const stored = await storedLike(reader, actor, options.scope, candidates);
    const accepted: Candidate[] = [];
    for (const {entry, candidate} of checked) {
      if (typeof candidate === 'string') {
        this.remark(this.skipped, entry, candidate);
        continue;
      }
      const reason = await this.objection(reader, candidate, stored);
      if (reason) {
        this.remark(this.skipped, entry, reason);
      } else {
        this.accept(entry, candidate);
        accepted.push(candidate);
      }
    }
    return accepted;
  }

  private async objection(
    reader: Reader,
    candidate: Candidate,
    stored: Stored,
  ): Promise<string | undefined> {
    const {actor, options} = this;
    const {language} = actor;
    const {phoneKey} = candidate;
    const earlier = this.inFile.find(candidate.identity);
    if (earlier) {
      return say(REASONS.repeated, language, {place: earlier.place[language]});
    }
    if (stored.customers.find(candidate.identity)) {
      return REASONS.known[language];
    }
    // Colleagues in one file often share a switchboard, and that clashes with nobody's claim.
    const clashes = stored.phoneKeys.has(phoneKey) && !this.firstWithPhone.has(phoneKey);
    if (!clashes || options.allowDuplicate === 'true') {
      return undefined;
    }
    this.sharingPhones++;
    return (await duplicateWarning(reader, actor, options.scope, phoneKey))?.text[language];
  }

  private accept(entry: Entry, candidate: Candidate): void {
    const {language} = this.actor;
    const {phoneKey, notes} = candidate;
    const sharer = this.firstWithPhone.get(phoneKey);
    if (sharer) {
      notes.push(say(REASONS.sharedPhone, language, {place: sharer.place[language]}));
    } else if (phoneKey) {
      this.firstWithPhone.set(phoneKey, entry);
    }
    if (notes.length > 0) {
      this.remark(this.notes, entry, notes.join(' '));
    }
    this.inFile.add(candidate.identity, entry);
    if (++this.created <= IMPORT_SAMPLE) {
      this.sample.push(candidate.fields);
    }
  }

  private remark(list: ImportRemark[], entry: Entry, reason: string): void {
    const name = (entry.name || entry.org || entry.email || entry.phone || '').slice(0, 120);
    list.push({row: entry.row, place: entry.place[this.actor.language], name, reason});
  }
}
