import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {REPORT_SECTIONS, type Report} from '@workplace/core/reports';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Detail} from 'components/Detail';
import {Row} from 'components/Row';
import {Screen} from 'layouts/Screen';
import {formatList, formatMoment} from 'lib/format';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {useReport} from 'services/reports';
import {useMe, useZone} from 'store';
import {formatPeriod} from './formatPeriod';

function Content({report}: {report: Report}): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const {author, recipients, revision, createdAt, updatedAt} = report;
  return (
    <>
      <Card flush>
        <Row leading={<Avatar {...author} />} title={author.name} date={formatPeriod(report)} />
      </Card>
      <Card>
        {REPORT_SECTIONS.map(name => (
          <Detail key={name} label={t(`reports.sections.${name}`)} value={report[name]} />
        ))}
      </Card>
      <Card>
        <Detail
          label={t('reports.recipients')}
          value={formatList(recipients.map(one => one.name)) || t('common.none')}
        />
        <Detail label={t('reports.sentAt')} value={formatMoment(createdAt, zone)} />
        {revision > 1 && (
          <Detail label={t('reports.editedAt')} value={formatMoment(updatedAt, zone)} />
        )}
      </Card>
    </>
  );
}

export function ReportDetail({route}: ScreenProps<'Report'>): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const me = useMe();
  const query = useReport(route.params.id);
  const report = query.data;
  return (
    <Screen
      title={t(report ? `reports.names.${report.type}` : 'reports.title')}
      query={query}
      footer={
        report?.authorId === me.id && (
          <Button
            label={t('common.edit')}
            onPress={() =>
              screens.push('WriteReport', {type: report.type, date: report.periodStart})
            }
          />
        )
      }>
      {report && <Content report={report} />}
    </Screen>
  );
}
