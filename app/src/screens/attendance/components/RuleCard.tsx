import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {WorkDate} from '@workplace/core/attendance';
import {Card} from 'components/Card';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatDate, formatMoment} from 'lib/format';
import {hoursInWords} from '../words';

/** The version of the rule under which a day was worked. */
export function RuleCard({workDate}: {workDate: WorkDate}): ReactNode {
  const {t} = useTranslation();
  const {version, shift, timeZone, start, end} = workDate;
  const terms = shift && [
    hoursInWords(shift, timeZone, t),
    version?.graceMin && t('punching.rule.grace', {minutes: version.graceMin}),
    shift.break && t('punching.rule.break', {hours: hoursInWords(shift.break, timeZone, t)}),
  ];
  return (
    <Card title={t('punching.rule.title')}>
      <Stack gap={0.5}>
        <Text>
          {version
            ? t('punching.rule.version', {
                name: version.name,
                number: version.number,
                date: formatDate(version.effectiveFrom),
              })
            : t('punching.rule.none')}
        </Text>
        {terms && <Text ink="muted">{terms.filter(Boolean).join(' · ')}</Text>}
        <Text ink="muted">
          {t('punching.rule.span', {
            from: formatMoment(start, timeZone),
            to: formatMoment(end, timeZone),
            zone: timeZone.replace(/_/g, ' '),
          })}
        </Text>
      </Stack>
    </Card>
  );
}
