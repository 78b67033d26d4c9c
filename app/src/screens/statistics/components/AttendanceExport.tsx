import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateRange} from '@workplace/core/time';
import {ExportSheet} from 'components/ExportSheet';
import {useMe} from 'store';

interface Props {
  range: DateRange;
  onClose(): void;
}

export function AttendanceExport({range: {from, to}, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const {role, isSuperior} = useMe();
  const covers = role === 'admin' ? 'company' : isSuperior ? 'reports' : 'own';
  return (
    <ExportSheet
      kinds={[
        {value: 'attendance', label: t('statistics.exports.attendance')},
        {value: 'punches', label: t('statistics.exports.punches')},
      ]}
      range={{from, to}}
      note={t(`statistics.exports.${covers}`)}
      onClose={onClose}
    />
  );
}
