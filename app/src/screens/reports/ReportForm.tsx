import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {date as dateSchema} from '@workplace/core';
import {periodAround, REPORT_TYPES, stepPeriod} from '@workplace/core/reports';
import {Awaiting} from 'components/Awaiting';
import {Card} from 'components/Card';
import {ChoiceField} from 'components/fields/ChoiceField';
import {PeriodSwitcher} from 'components/PeriodSwitcher';
import {Screen} from 'layouts/Screen';
import type {ScreenProps} from 'lib/navigation';
import {useOwnReport, useReportDate} from 'services/reports';
import {ReportEditor} from './components/ReportEditor';
import {formatPeriod} from './formatPeriod';

/** Chooses the period, and loads what was sent for it before anything can be typed over it. */
export function ReportForm({route: {params}, navigation}: ScreenProps<'WriteReport'>): ReactNode {
  const {t} = useTranslation();
  const today = useReportDate();
  // Fixed on opening, so that the period does not change under someone who is typing at midnight.
  const [openedOn] = useState(today);
  const type = REPORT_TYPES.find(one => one === params?.type) ?? 'daily';
  const date = dateSchema.safeParse(params?.date).data ?? openedOn;
  const period = {type, periodStart: periodAround(type, date).from};
  const query = useOwnReport(period);
  const sent = query.data?.report;

  const chooser = (
    <Card>
      <ChoiceField
        label={t('reports.type')}
        options={REPORT_TYPES.map(value => ({value, label: t(`reports.types.${value}`)}))}
        value={type}
        onChange={value => navigation.setParams({type: value})}
      />
      <PeriodSwitcher
        label={formatPeriod(period)}
        onStep={step => navigation.setParams({date: stepPeriod(type, date, step)})}
      />
    </Card>
  );
  // After a failed load the editor still opens: the server will not let it replace a report unseen.
  return query.isFetched ? (
    <ReportEditor
      key={`${type} ${period.periodStart} ${sent?.revision}`}
      period={period}
      sent={sent}
      query={query}>
      {chooser}
    </ReportEditor>
  ) : (
    <Screen title={t('reports.new')}>
      {chooser}
      <Awaiting />
    </Screen>
  );
}
