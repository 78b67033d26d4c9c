import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_ABSENCE_DAYS, movedStart, workingTimeIn} from '@workplace/core/approvals';
import type {Timetable} from '@workplace/core/attendance';
import {DAY, toIso} from '@workplace/core/time';
import {MomentField} from 'components/fields/MomentField';
import type {Form} from 'components/fields/useForm';
import {Notice} from 'components/Notice';
import type {RequestValues} from '../requestForm';
import {workingText} from '../wording';
import {ZoneNote} from './ZoneNote';

export interface TimedProps {
  form: Form<RequestValues>;
  timetable: Timetable;
}

/** The start and end of leave or a trip, and the working time between them. */
export function SpanFields({form, timetable}: TimedProps): ReactNode {
  const {t} = useTranslation();
  const start = form.field('startAt');
  const end = form.field('endAt');
  const span = {start: Date.parse(start.value ?? ''), end: Date.parse(end.value ?? '')};
  const zone = timetable.at(span.start).timeZone;
  const length = span.end - span.start;
  const working = length > 0 && length <= MAX_ABSENCE_DAYS * DAY && workingTimeIn(timetable, span);
  const moveStart = (to: string): void => {
    const moved = movedStart(timetable, span, Date.parse(to));
    start.onChange(toIso(moved.start));
    end.onChange(toIso(moved.end));
  };
  return (
    <>
      <MomentField
        label={t('approvals.fields.startAt')}
        zone={zone}
        {...start}
        onChange={moveStart}
      />
      <MomentField label={t('approvals.fields.endAt')} zone={zone} {...end} />
      <ZoneNote zone={zone} />
      {working &&
        (working.days ? (
          <Notice text={t('approvals.covers', {working: workingText(working)})} />
        ) : (
          <Notice tone="warn" text={t('approvals.coversNothing')} />
        ))}
    </>
  );
}
