import {useState} from 'react';
import {doubtsAbout, hasNewDoubt, type ClockKind, type Doubt} from '@workplace/core/attendance';
import {useScreens} from 'lib/navigation';
import {useAction} from 'lib/useAction';
import type {Book} from 'services/attendance/ledger';
import {countingTime, makePunch} from 'services/attendance/today';
import type {Watched} from 'services/position';
import {readDraft, saveDraft} from 'store/drafts';

const DRAFT = 'punch-note';

export interface Question {
  kind: ClockKind;
  doubts: Doubt[];
}

export interface Clocking {
  note: string;
  setNote(note: string): void;
  /** Punches, or raises `question` unless the person has `accepted` its doubts. */
  clock(kind: ClockKind, accepted?: Doubt[]): Promise<void>;
  busy: boolean;
  question: Question | undefined;
  dismiss(): void;
}

/** From a tap on Clock in or Clock out to the success screen. */
export function useClocking(book: Book, position: Watched): Clocking {
  const screens = useScreens();
  const [note, showNote] = useState(() => readDraft<string>(DRAFT) ?? '');
  const [question, setQuestion] = useState<Question>();

  function setNote(text: string): void {
    showNote(text);
    saveDraft(DRAFT, text || null);
  }

  const {run, busy} = useAction(async (kind: ClockKind, accepted?: Doubt[]) => {
    // The buttons are still in reach while the success screen slides over them.
    if (!screens.isFocused()) {
      return;
    }
    const tappedAt = Date.now();
    const fix = await position.current();
    const doubts = doubtsAbout(book, kind, countingTime(tappedAt), fix);
    if (accepted ? hasNewDoubt(doubts, accepted) : doubts.length > 0) {
      setQuestion({kind, doubts});
      return;
    }
    const id = await makePunch({kind, note: note.trim() || null, tappedAt, fix});
    setQuestion(undefined);
    setNote('');
    screens.navigate('Punched', {id});
  });

  return {note, setNote, clock: run, busy, question, dismiss: () => setQuestion(undefined)};
}
