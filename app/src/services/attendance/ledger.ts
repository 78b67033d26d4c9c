import {useMemo} from 'react';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {InputOf} from '@workplace/core';
import {
  attendanceApi,
  factsOf,
  judge,
  Rulebook,
  stampPunch,
  type Day,
  type Facts,
  type Ledger,
  type LedgerPunch,
  type PunchInput,
  type RecordedPunch,
} from '@workplace/core/attendance';
import {
  addDays,
  addMonths,
  dateAt,
  MAX_RANGE_DAYS,
  monthOf,
  toIso,
  type DateRange,
} from '@workplace/core/time';
import {useNow} from 'lib/useNow';
import {t} from 'locales';
import {queryClient} from 'services/api/cache';
import {call} from 'services/api/client';
import {STORED, useReply} from 'services/api/queries';
import {useQueued, type QueuedKind} from 'services/queue';
import {useMe, useZone} from 'store';

interface OwnLedger {
  range: DateRange;
  ledger: Ledger;
}

// The key names no dates, so that what was stored yesterday still serves today with no signal.
const OWN_KEY = ['attendance', 'own'];

const heldPunches = (): RecordedPunch[] =>
  queryClient.getQueryData<OwnLedger>(OWN_KEY)?.ledger.punches ?? [];

/** From the first of last month to a month or so ahead. */
async function fetchOwn(zone: string): Promise<OwnLedger> {
  const from = `${addMonths(monthOf(dateAt(Date.now(), zone)), -1)}-01`;
  const range = {from, to: addDays(from, MAX_RANGE_DAYS - 1)};
  const known = new Set(heldPunches().map(punch => punch.id));
  const ledger = await call(attendanceApi.ledger, {query: range});
  // A slow reply can be older than a punch that was delivered meanwhile.
  ledger.punches.forEach(punch => known.add(punch.id));
  const newer = heldPunches().filter(punch => !known.has(punch.id));
  return {range, ledger: {...ledger, punches: [...ledger.punches, ...newer]}};
}

export const queuedPunch: QueuedKind<typeof attendanceApi.punch> = {
  name: 'punch',
  route: attendanceApi.punch,
  topic: 'attendance',
  describe: ({body}) => t(`punching.kinds.${body.kind}`),
  // A punch is stored as offline. Only one that goes out at once counts at the server's time.
  whenPrompt: ({body}) => ({body: {...body, offline: false}}),
  delivered(punch) {
    queryClient.setQueryData<OwnLedger>(OWN_KEY, own => {
      const others = own?.ledger.punches.filter(one => one.id !== punch.id) ?? [];
      return own && {...own, ledger: {...own.ledger, punches: [...others, punch]}};
    });
  },
};

function asPending(
  {body}: InputOf<typeof attendanceApi.punch>,
  userId: string,
  companyId: string,
): RecordedPunch {
  const {at, flags} = stampPunch(body as PunchInput, Date.parse(body.deviceTime));
  return {
    ...body,
    id: body.id ?? '',
    userId,
    companyId,
    at: toIso(at),
    serverTime: null,
    flags: flags.filter(flag => flag !== 'offline'),
    note: body.note ?? null,
    photoUrl: body.photoUrl ?? null,
    syncState: 'pending',
    closureId: null,
    enteredBy: null,
  };
}

/** A ledger, ready for the judge in `core`. */
export interface Book {
  ledger: Ledger;
  rulebook: Rulebook;
  /** The user's own include the punches that wait in the queue. */
  facts: Facts<LedgerPunch>;
}

export interface Loaded<Data> {
  data: Data | undefined;
  query: UseQueryResult<unknown>;
}

function useBookOf(ledger: Ledger | undefined): Book | undefined {
  const me = useMe();
  const queued = useQueued(queuedPunch);
  const setup = ledger?.setup;
  const rulebook = useMemo(() => setup && new Rulebook(setup), [setup]);
  return useMemo(() => {
    const waiting = ledger?.userId === me.id ? queued.filter(item => !item.refusal) : [];
    const pending = waiting.map(item => asPending(item.input, me.id, me.company?.id ?? ''));
    return ledger && rulebook && {ledger, rulebook, facts: factsOf(ledger, pending)};
  }, [ledger, rulebook, queued, me]);
}

function useOwnLedger(): UseQueryResult<OwnLedger> {
  const zone = useZone();
  const enabled = useMe().company !== null;
  return useQuery({queryKey: OWN_KEY, queryFn: () => fetchOwn(zone), enabled, ...STORED});
}

/** The user's own recent attendance. It is kept on the device. */
export function useOwnBook(): Loaded<Book> {
  const query = useOwnLedger();
  return {data: useBookOf(query.data?.ledger), query};
}

/** Stands in until a ledger has been fetched: no rules, and only the punches that wait in the queue. */
export function useBlankBook(): Book {
  const {id, company} = useMe();
  const timeZone = company?.timeZone ?? 'UTC';
  const blank = useMemo<Ledger>(
    () => ({
      userId: id,
      setup: {timeZone, rules: [], closures: []},
      assignments: [],
      stays: [],
      punches: [],
      absences: [],
      adjustments: [],
      people: [],
    }),
    [id, timeZone],
  );
  return useBookOf(blank) as Book;
}

export const nameIn = ({people}: Ledger, userId: string): string =>
  people.find(person => person.id === userId)?.name ?? '';

export interface JudgedRange extends Book {
  days: Day<LedgerPunch>[];
}

/** One person's days, judged on this device by the same function that the server uses. */
export function useDays(userId: string, {from, to}: DateRange): Loaded<JudgedRange> {
  const isOwn = userId === useMe().id;
  const own = useOwnLedger();
  const covered =
    isOwn && (own.data ? own.data.range.from <= from && to <= own.data.range.to : own.isPending);
  const fetched = useReply(
    'attendance',
    attendanceApi.ledger,
    {query: {userId, from, to}},
    {enabled: !covered},
  );
  const book = useBookOf(covered ? own.data?.ledger : fetched.data);
  const now = useNow();
  const data = useMemo(
    () => book && {...book, days: judge(book.rulebook, book.facts, {from, to}, now)},
    [book, from, to, now],
  );
  return {data, query: covered ? own : fetched};
}
