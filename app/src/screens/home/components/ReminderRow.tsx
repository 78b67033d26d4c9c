import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AgendaEntry, ReminderKind} from '@workplace/core/home';
import {Chip} from 'components/Chip';
import type {IconName} from 'components/Icon';
import {IconDisc} from 'components/IconDisc';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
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
      leading={<IconDisc icon={ICONS[entry.kind]} />}
      title={entry.title}
      detail={entry.detail}
      onPress={() => openLink(entry.link)}>
      <Stack row>
        <Stack grow>
          <Text ink="accent">{withKind ? `${t(`home.kinds.${entry.kind}`)} · ${when}` : when}</Text>
        </Stack>
        {entry.due && <Chip tone={late ? 'bad' : 'warn'} label={t(`home.status.${status}`)} />}
      </Stack>
    </Row>
  );
}
