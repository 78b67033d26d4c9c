import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {correctionFor, workedSoFar, type Day, type Reason} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Detail} from 'components/Detail';
import {Icon, type IconName} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatDuration} from 'lib/format';
import type {Book} from 'services/attendance/ledger';
import {colors, space, type Tone} from 'theme';
import {dutyInWords, punctualityInWords, reasonInWords} from '../words';
import type {Adjustable} from './AdjustSheet';
import {CorrectionButton} from './CorrectionButton';
import {DayChips, EXCEPTION_TONES} from './DayChips';

interface LineProps {
  text: string;
  icon: IconName;
  tone: Tone;
  children?: ReactNode;
}

function Line({text, icon, tone, children}: LineProps): ReactNode {
  return (
    <Stack row style={styles.line}>
      <Icon name={icon} color={colors.tones[tone].ink} />
      <Stack grow>
        <Text>{text}</Text>
        {children}
      </Stack>
    </Stack>
  );
}

interface Props extends Adjustable {
  book: Book;
  day: Day;
  isOwn: boolean;
}

function Finding({book, day, reason, isOwn, onChange}: Props & {reason: Reason}): ReactNode {
  const {t} = useTranslation();
  const {exception, excused} = reason;
  const text = reasonInWords(day, reason, t);
  if (excused) {
    return (
      <Line icon="check-circle-outline" tone="neutral" text={t('punching.why.excused', {text})} />
    );
  }
  const correction = isOwn && correctionFor(day, reason, Date.now());
  return (
    <Line icon="alert-circle-outline" tone={EXCEPTION_TONES[exception]} text={text}>
      {(correction || onChange) && (
        <Stack row wrap>
          {correction && <CorrectionButton book={book} date={day.date} {...correction} />}
          {onChange && (
            <Button
              kind="outlined"
              label={t('punching.admin.actions.excuse')}
              onPress={() => onChange({kind: 'excuse', target: exception, subject: text})}
            />
          )}
        </Stack>
      )}
      {exception === 'outside' && isOwn && !onChange && !day.workDate.closure && (
        <Text ink="muted">{t('punching.day.askAdmin')}</Text>
      )}
    </Line>
  );
}

const FIGURES = [
  'workedMin',
  'expectedMin',
  'lateMin',
  'earlyMin',
  'leaveMin',
  'tripMin',
  'shortMin',
  'overtimeMin',
] as const;

/** A day's status, why it is so, and its figures. */
export function VerdictCard(props: Props): ReactNode {
  const {t} = useTranslation();
  const {book, day} = props;
  const findings = [
    ...day.punches.flatMap(one => {
      const text = punctualityInWords(day, one, t);
      const line = text && <Line key={text} icon="check-circle-outline" tone="good" text={text} />;
      return line ? {at: one.punch.kind === 'in' ? -Infinity : Infinity, line} : [];
    }),
    ...day.reasons.map((reason, index) => ({
      at: 'at' in reason ? reason.at : 0,
      line: <Finding key={index} reason={reason} {...props} />,
    })),
  ];
  return (
    <Card>
      <DayChips day={day} />
      <Line icon="calendar-clock-outline" tone="neutral" text={dutyInWords(day, t)} />
      {day.fieldDay && <Line icon="map-marker-path" tone="info" text={t('punching.why.field')} />}
      {findings.sort((a, b) => a.at - b.at).map(({line}) => line)}
      {day.openSince !== null && (
        <Line
          icon="timer-outline"
          tone="good"
          text={t('punching.why.open', {time: formatDuration(workedSoFar(book, day, Date.now()))})}
        />
      )}
      <Stack row wrap gap={0} style={styles.figures}>
        {FIGURES.filter(name => name === 'workedMin' || day[name] > 0).map(name => (
          <Stack key={name} style={styles.figure}>
            <Detail label={t(`punching.figures.${name}`)} value={formatDuration(day[name])} />
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
  figures: {borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line},
  figure: {minWidth: '33%', paddingTop: space(3), paddingRight: space(2)},
});
