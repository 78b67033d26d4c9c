import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CLOCK_TOLERANCE_MS, judge, type Span} from '@workplace/core/attendance';
import {addDays, MINUTE} from '@workplace/core/time';
import {Notice} from 'components/Notice';
import {formatDay, formatDuration, formatMoment} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {clockIsBehind, serverClockOffset} from 'services/api/serverClock';
import {queuedPunch, type Book} from 'services/attendance/ledger';
import {useQueued} from 'services/queue';
import {useZone} from 'store';

/** Punches that the server declined. They count for nothing, so the person must hear of them. */
export function RefusedPunches({within}: {within?: Span}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const zone = useZone();
  return useQueued(queuedPunch).map(({id, refusal, input: {body}}) => {
    const at = Date.parse(body.deviceTime);
    return (
      refusal &&
      (!within || (within.start <= at && at < within.end)) && (
        <Notice
          key={id}
          tone="bad"
          text={t('punching.refused', {
            kind: t(`punching.kinds.${body.kind}`),
            at: formatMoment(at, zone),
            reason: refusal,
          })}
          action={{label: t('punching.review'), onPress: () => screens.navigate('Outbox')}}
        />
      )
    );
  });
}

export function WaitingPunches(): ReactNode {
  const {t} = useTranslation();
  const count = useQueued(queuedPunch).filter(item => !item.refusal).length;
  return count > 0 && <Notice icon="cloud-upload-outline" text={t('punching.waiting', {count})} />;
}

export function ClockNotice(): ReactNode {
  const {t} = useTranslation();
  const off = Math.abs(serverClockOffset());
  if (off > CLOCK_TOLERANCE_MS) {
    const time = formatDuration(Math.round(off / MINUTE));
    return <Notice tone="warn" text={t('punching.clockOff', {time})} />;
  }
  return clockIsBehind() && <Notice tone="warn" text={t('punching.clockBehind')} />;
}

const LOOK_BACK_DAYS = 7;

/** The latest recent day before `date` that lost time to a forgotten clock-out. */
export function UnpairedNotice({book, date}: {book: Book; date: string}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const day = useMemo(() => {
    const range = {from: addDays(date, -LOOK_BACK_DAYS), to: addDays(date, -1)};
    return judge(book.rulebook, book.facts, range, Date.now())
      .reverse()
      .find(one => one.exceptions.includes('missingOut') && !one.workDate.closure);
  }, [book, date]);
  return (
    day && (
      <Notice
        tone="warn"
        text={t('punching.unpaired', {date: formatDay(day.date)})}
        action={{
          label: t('punching.seeDay'),
          onPress: () => screens.navigate('Day', {date: day.date}),
        }}
      />
    )
  );
}
