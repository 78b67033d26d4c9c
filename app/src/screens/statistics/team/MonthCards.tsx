import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Figure, MonthStatus} from '@workplace/core/attendance';
import {dateAt, monthRange} from '@workplace/core/time';
import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatDay, formatMoment, formatTime} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {useFlagged} from 'services/statistics';
import {useZone} from 'store';
import {colors} from 'theme';

interface Props {
  status: MonthStatus;
}

export const isReady = ({over, pending}: MonthStatus): boolean => over && pending.length === 0;

function Condition({met, text}: {met: boolean; text: string}): ReactNode {
  return (
    <Stack row>
      <Icon
        name={met ? 'check-circle' : 'alert-circle-outline'}
        color={colors.tones[met ? 'good' : 'bad'].ink}
      />
      <Text>{text}</Text>
    </Stack>
  );
}

export function StateCard({status}: Props): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const {closed, over, pending, endsAt} = status;
  const ends = {day: formatDay(dateAt(Date.parse(endsAt), zone)), time: formatTime(endsAt, zone)};
  const waitsFor = Date.parse(endsAt) > Date.now() ? 'endsAt' : 'stillIn';
  const count = pending.length;
  return (
    <Card
      title={t('statistics.closing.payroll')}
      aside={
        closed ? (
          <Chip label={t('statistics.closing.closed')} tone="good" icon="lock-outline" />
        ) : (
          <Chip label={t('statistics.closing.open')} icon="lock-open-variant-outline" />
        )
      }>
      {closed ? (
        <Text>{t('statistics.closing.isClosed')}</Text>
      ) : (
        <>
          <Text>{t(`statistics.closing.${isReady(status) ? 'ready' : 'notReady'}`)}</Text>
          <Condition met={over} text={t(`statistics.closing.${over ? 'over' : waitsFor}`, ends)} />
          <Condition
            met={count === 0}
            text={
              count ? t('statistics.closing.undecided', {count}) : t('statistics.closing.decided')
            }
          />
        </>
      )}
    </Card>
  );
}

/** The oldest come first, and more move up as these are decided. */
const MOST_REQUESTS_SHOWN = 50;

export function PendingCard({status: {pending}}: Props): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  return (
    pending.length > 0 && (
      <Card flush>
        {pending.slice(0, MOST_REQUESTS_SHOWN).map(({id, type, applicant, approver}) => (
          <Row
            key={id}
            title={applicant.name}
            detail={t('statistics.closing.waitsFor', {
              type: t(`statistics.closing.types.${type}`),
              name: approver.name,
            })}
            leading={<Avatar name={applicant.name} avatarUrl={applicant.avatarUrl} />}
            trailing={<Icon name="chevron-right" />}
            onPress={() => screens.push('Approval', {id})}
          />
        ))}
      </Card>
    )
  );
}

interface ReviewProps extends Props {
  onReview(figure: Figure): void;
  onReviewFlagged(): void;
}

export function ReviewCard({status, onReview, onReviewFlagged}: ReviewProps): ReactNode {
  const {t} = useTranslation();
  const {items: flagged = [], query} = useFlagged(monthRange(status.month), {review: 'open'});
  const rows = (
    [
      ['missing', status.missingCount, () => onReview('missingCount')],
      ['absent', status.absentDays, () => onReview('absentDays')],
      [query.hasNextPage ? 'manyFlagged' : 'flagged', flagged.length, () => onReviewFlagged()],
    ] as const
  ).filter(([, count]) => count > 0);
  return (
    !status.closed &&
    rows.length > 0 && (
      <Card flush title={t('statistics.closing.review')}>
        {rows.map(([words, count, onPress]) => (
          <Row
            key={words}
            bold={false}
            title={t(`statistics.closing.${words}`, {count})}
            detail={t('statistics.closing.reviewHint')}
            trailing={<Icon name="chevron-right" />}
            onPress={onPress}
          />
        ))}
      </Card>
    )
  );
}

export function HistoryCard({status: {history}}: Props): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  return (
    history.length > 0 && (
      <Card flush title={t('statistics.closing.history')}>
        {history.map(({id, closed, reopened}) => (
          <Stack key={id} gap={0}>
            {reopened && (
              <Row
                icon="lock-open-variant-outline"
                title={t('statistics.closing.reopenedBy', {name: reopened.by.name})}
                date={formatMoment(reopened.at, zone)}>
                {reopened.reason ? <Text>{reopened.reason}</Text> : null}
              </Row>
            )}
            <Row
              icon="lock-outline"
              title={t('statistics.closing.closedBy', {name: closed.by.name})}
              date={formatMoment(closed.at, zone)}
            />
          </Stack>
        ))}
      </Card>
    )
  );
}
