import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {periodAround, REPORT_BOXES, type ReportBox} from '@workplace/core/reports';
import {Avatar} from 'components/Avatar';
import {Chip} from 'components/Chip';
import {ExportSheet} from 'components/ExportSheet';
import {Row} from 'components/Row';
import {Tabs} from 'components/Tabs';
import {ListScreen} from 'layouts/ListScreen';
import {useScreens} from 'lib/navigation';
import {useReportDate, useReports} from 'services/reports';
import {useMe} from 'store';
import {formatPeriod} from './formatPeriod';

export function ReportList(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const {role, isSuperior} = useMe();
  const today = useReportDate();
  const [box, setBox] = useState<ReportBox>(isSuperior ? 'received' : 'sent');
  const [exporting, setExporting] = useState(false);
  const received = box === 'received';
  const add = (): void => {
    setBox('sent');
    screens.navigate('WriteReport');
  };
  return (
    <ListScreen
      {...useReports(box)}
      title={t('reports.title')}
      actions={[
        {
          icon: 'email-arrow-right-outline',
          label: t('common.export.title'),
          onPress: () => setExporting(true),
        },
      ]}
      top={
        <Tabs<ReportBox>
          options={REPORT_BOXES.map(value => ({value, label: t(`reports.${value}.tab`)}))}
          value={box}
          onChange={setBox}
        />
      }
      add={{label: t('reports.new'), onPress: add}}
      keyOf={report => report.id}
      empty={{
        icon: 'file-document-outline',
        title: t(`reports.${box}.empty`),
        hint: t(`reports.${box}.hint`),
      }}
      renderItem={report => (
        <Row
          leading={received && <Avatar {...report.author} />}
          title={received ? report.author.name : t(`reports.names.${report.type}`)}
          detail={report.done.replace(/\s+/g, ' ')}
          date={formatPeriod(report)}
          trailing={received && <Chip tone="info" label={t(`reports.types.${report.type}`)} />}
          onPress={() => screens.navigate('Report', {id: report.id})}
        />
      )}>
      {exporting && (
        <ExportSheet
          kinds={[{value: 'reports', label: t('reports.title')}]}
          range={{from: periodAround('monthly', today).from, to: today}}
          note={t(role === 'admin' ? 'reports.exportAll' : 'reports.exportOwn')}
          onClose={() => setExporting(false)}
        />
      )}
    </ListScreen>
  );
}
