import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {reportsOnLastWeek} from '@workplace/core/customers/tools';
import {Card} from 'components/Card';
import {ChoiceField} from 'components/fields/ChoiceField';
import {formatWeekday, WEEKDAYS} from 'lib/format';
import {useAction} from 'lib/useAction';
import {setReportWeekday, useReportSchedule} from 'services/customerTools';

const OFF = 0;

export function ReportWeekday(): ReactNode {
  const {t} = useTranslation();
  const {data: schedule} = useReportSchedule();
  const save = useAction((weekday: number) => setReportWeekday(weekday === OFF ? null : weekday));
  if (!schedule) {
    return null;
  }
  const {weekday} = schedule;
  const hint =
    weekday === null ? 'offHint' : reportsOnLastWeek(weekday) ? 'lastWeekHint' : 'thisWeekHint';
  return (
    <Card>
      <ChoiceField<number>
        label={t('customerTools.report.remind')}
        hint={t(`customerTools.report.${hint}`)}
        options={[
          ...WEEKDAYS.map(value => ({value, label: formatWeekday(value)})),
          {value: OFF, label: t('customerTools.report.off')},
        ]}
        value={weekday ?? OFF}
        onChange={save.run}
      />
    </Card>
  );
}
