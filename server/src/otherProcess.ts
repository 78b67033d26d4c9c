// Reading or writing a large file takes seconds without a pause, which the process that takes punches cannot spare.
import {fork, type ChildProcess} from 'node:child_process';
import path from 'node:path';
import {Refusal} from '@workplace/core';
import {SECOND} from '@workplace/core/time';
import {budgetOf} from './budget';

/** The time is less than the app waits for an upload. */
const FOR_READING = {timeLimitMs: 20 * SECOND, heapMb: 512};
/** People often send a second file. */
const IDLE_MS = 30 * SECOND;

/** How a process ends that was stopped for its time or memory. Windows gives an abort as 134. */
const OUT_OF_MEANS: unknown[] = ['SIGKILL', 'SIGABRT', 134];

type Outcome<Answer> =
  {answer: Answer} | {refusal: ConstructorParameters<typeof Refusal>} | {fault: string};

/** Makes this program answer the server's questions. It ends with the server. */
export function answerServer<Question, Answer>(
  answer: (question: Question) => Answer | Promise<Answer>,
): void {
  async function outcomeOf(question: Question): Promise<Outcome<Answer>> {
    try {
      return {answer: await answer(question)};
    } catch (error) {
      return error instanceof Refusal
        ? {refusal: [error.status, error.code, error.text, error.field]}
        : {fault: String(error)};
    }
  }
  process.on('message', async (question: Question) => process.send?.(await outcomeOf(question)));
}

/**
 * Asks a program that calls `answerServer`, one question at a time. `program` is its path without
 * the extension, and needs an entry in build.js. Where it runs out of time or memory, the question
 * is refused with `tooMuch`.
 */
export function askerOf<Question extends object, Answer>(
  program: string,
  tooMuch: () => Refusal,
  {timeLimitMs, heapMb} = FOR_READING,
): (question: Question) => Promise<Answer> {
  const extension = path.extname(import.meta.filename);
  const inTurn = budgetOf(1);
  let child: ChildProcess | undefined;
  let timer: NodeJS.Timeout | undefined;

  function start(): ChildProcess {
    const started = fork(program + extension, {
      execArgv: [
        `--max-old-space-size=${heapMb}`,
        ...(extension === '.ts' ? ['--import', 'tsx'] : []),
      ],
      serialization: 'advanced',
    });
    started.on('error', () => started.kill('SIGKILL')).unref();
    started.channel?.unref();
    return started;
  }

  function stopIn(ms: number): NodeJS.Timeout {
    clearTimeout(timer);
    timer = setTimeout(() => {
      child?.kill('SIGKILL');
      child = undefined;
    }, ms);
    return timer;
  }

  async function ask(question: Question): Promise<Answer> {
    const asked = (child = child?.connected ? child : start());
    stopIn(timeLimitMs);
    const outcome = await new Promise<Outcome<Answer> | undefined>(settle => {
      asked
        .once('message', settle)
        .once('close', (code, signal) =>
          settle(
            OUT_OF_MEANS.includes(signal ?? code)
              ? undefined
              : {fault: `${program} ended with ${signal ?? code}`},
          ),
        )
        .send(question);
    });
    asked.removeAllListeners('close');
    stopIn(IDLE_MS).unref();
    if (!outcome) {
      throw tooMuch();
    }
    if ('answer' in outcome) {
      return outcome.answer;
    }
    throw 'refusal' in outcome ? new Refusal(...outcome.refusal) : new Error(outcome.fault);
  }

  return question => inTurn(1, () => ask(question));
}
