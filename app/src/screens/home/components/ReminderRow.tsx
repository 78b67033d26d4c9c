import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AgendaEntry, ReminderKind} from '@workplace/core/home';
import {Chip} from 'components/Chip';
import type {IconName} from 'components/Icon';
import {Row} from 'components/Row';
import {useMenu} from 'layouts/area';
import {formatMoment} from 'lib/format';
import {useZone} from 'store';

const ICONS: Record<ReminderKind, IconName> = {
  followUp: 'phone-outline',
  approval: 'check-decagram-outline',
  task: 'clipboard-check-outline',
  reportDue: 'file-chart-outline',
};

interface Props {
  entry: AgendaEntry;
  /** For a list that mixes the kinds. */
  withKind?: boolean;
}

export function ReminderRow({entry, withKind}: Props): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const {openLink} = useMenu();
  const when = formatMoment(entry.fireAt, zone);
  const late = entry.section === 'overdue';
  const status = entry.kind === 'approval' ? 'waiting' : late ? 'overdue' : 'due';
  return (
    <Row
      icon={ICONS[entry.kind]}
      title={entry.title}
      detail={entry.detail}
      date={withKind ? `${t(`home.kinds.${entry.kind}`)} · ${when}` : when}
      trailing={
        entry.due && <Chip tone={late ? 'bad' : 'warn'} label={t(`home.status.${status}`)} />
      }
      onPress={() => openLink(entry.link)}
    />
  );
}
