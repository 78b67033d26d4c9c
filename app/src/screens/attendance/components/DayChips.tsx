import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TFunction} from 'i18next';
import {absencesOn, type Day, type Exception} from '@workplace/core/attendance';
import {Chip} from 'components/Chip';
import {Stack} from 'components/Stack';
import type {Tone} from 'theme';
import {absenceInWords} from '../words';

export interface Status {
  label: string;
  tone: Tone;
}

export const EXCEPTION_TONES: Record<Exception, Tone> = {
  late: 'warn',
  early: 'warn',
  outside: 'warn',
  missingIn: 'bad',
  missingOut: 'bad',
  absent: 'bad',
};

/** What kind of day it is, where that is not an ordinary working one. */
function circumstancesOf(day: Day, t: TFunction): Status[] {
  const {entry, shift, working} = day.workDate;
  const absences = absencesOn(day).map(absence => absenceInWords(absence, t));
  const statuses = [...new Set(absences)].map((label): Status => ({label, tone: 'info'}));
  if (day.fieldDay) {
    statuses.push({label: t('punching.status.field'), tone: 'info'});
  }
  if (entry?.kind === 'holiday') {
    statuses.push({label: t('punching.status.holiday'), tone: 'neutral'});
  } else if (shift && !working) {
    statuses.push({label: t('punching.status.rest'), tone: 'neutral'});
  }
  return statuses;
}

function progressOf(day: Day, t: TFunction): Status[] {
  if (day.openSince !== null) {
    return [{label: t('punching.status.working'), tone: 'good'}];
  }
  if (day.exceptions.length + day.excused.length > 0) {
    return [];
  }
  if (day.attended) {
    return [
      {label: t(day.due ? 'punching.status.normal' : 'punching.status.recorded'), tone: 'good'},
    ];
  }
  const begun = Date.now() >= day.workDate.start;
  return day.expected
    ? [{label: t(begun ? 'punching.status.notYet' : 'punching.status.upcoming'), tone: 'neutral'}]
    : [];
}

/** A judged day's status in words. There is always at least one. */
export function statusesOf(day: Day, t: TFunction): Status[] {
  const statuses = [
    ...progressOf(day, t),
    ...day.exceptions.map(name => ({
      label: t(`punching.exceptions.${name}`),
      tone: EXCEPTION_TONES[name],
    })),
    ...day.excused.map((name): Status => ({
      label: t('punching.status.excused', {exception: t(`punching.exceptions.${name}`)}),
      tone: 'neutral',
    })),
    ...circumstancesOf(day, t),
  ];
  return statuses.length > 0 ? statuses : [{label: t('punching.status.none'), tone: 'neutral'}];
}

export function DayChips({day}: {day: Day}): ReactNode {
  const {t} = useTranslation();
  return (
    <Stack row wrap gap={1}>
      {statusesOf(day, t).map(status => (
        <Chip key={status.label} {...status} />
      ))}
    </Stack>
  );
}
