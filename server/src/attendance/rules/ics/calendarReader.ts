// The process that reads calendar files for the server. It ends with its parent.
import {Refusal} from '@workplace/core';
import type {CalendarPreview, calendarRefusals} from '@workplace/core/attendance';
import {proposalOf, type ImportSetting} from './proposal';

export type Question = ImportSetting & {bytes: Buffer};

type Code = keyof typeof calendarRefusals;
export type Answer = CalendarPreview | {refusal: Code};

function answerTo({bytes, ...setting}: Question): Answer {
  try {
    return proposalOf(bytes, setting);
  } catch (error) {
    return {refusal: error instanceof Refusal ? (error.code as Code) : 'notACalendar'};
  }
}

process.on('message', (question: Question) => process.send?.(answerTo(question)));
