// Parsing and expanding a large calendar takes seconds without a pause, so it happens in another
// process, one file at a time.
import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {
  calendarRefusals,
  MAX_CALENDAR_DATES,
  type CalendarPreview,
} from '@workplace/core/attendance';
import {SECOND} from '@workplace/core/time';
import type {Answer, Question} from './calendarReader';

/** Less than the app waits for an upload. */
const TIME_LIMIT_MS = 20 * SECOND;
/** An admin often tries a second file. */
const IDLE_MS = 30 * SECOND;

let reader: ChildProcess | undefined;
let idle: NodeJS.Timeout | undefined;
let turn: Promise<unknown> = Promise.resolve();

function start(): ChildProcess {
  const extension = path.extname(import.meta.filename);
  const child = fork(path.join(import.meta.dirname, `calendarReader${extension}`), {
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
  });
  child.unref();
  child.channel?.unref();
  return child;
}

function stop(): void {
  reader?.kill('SIGKILL');
  reader = undefined;
}

async function ask(question: Question): Promise<Answer> {
  clearTimeout(idle);
  reader = reader?.connected ? reader : start();
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  try {
    const answered = once(reader, 'message', {signal});
    reader.send(question);
    const [answer] = (await answered) as [Answer];
    idle = setTimeout(stop, IDLE_MS).unref();
    return answer;
  } catch (error) {
    stop();
    if (signal.aborted) {
      return {refusal: 'calendarTooFull'};
    }
    throw error;
  }
}

/** What an .ics file proposes. */
export async function readCalendar(question: Question): Promise<CalendarPreview> {
  const asking = turn.then(() => ask(question));
  turn = asking.catch(() => {});
  const answer = await asking;
  if ('refusal' in answer) {
    throw calendarRefusals[answer.refusal]({limit: MAX_CALENDAR_DATES});
  }
  return answer;
}
