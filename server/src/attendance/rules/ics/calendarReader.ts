// The process that reads calendar files for the server.
import {Refusal} from '@workplace/core';
import {calendarRefusals} from '@workplace/core/attendance';
import {answerServer} from '../../../otherProcess';
import {proposalOf, type ImportSetting} from './proposal';

export type Question = ImportSetting & {bytes: Buffer};

answerServer(({bytes, ...setting}: Question) => {
  try {
    return proposalOf(bytes, setting);
  } catch (error) {
    throw error instanceof Refusal ? error : calendarRefusals.notACalendar();
  }
});
