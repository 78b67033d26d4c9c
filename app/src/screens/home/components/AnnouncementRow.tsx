import type {ReactNode} from 'react';
import type {Announcement} from '@workplace/core/announcements';
import {IconDisc} from 'components/IconDisc';
import {Row} from 'components/Row';
import {formatMoment} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {useZone} from 'store';

type Props = Pick<Announcement, 'id' | 'title' | 'postedAt'>;

export function AnnouncementRow({id, title, postedAt}: Props): ReactNode {
  const screens = useScreens();
  const zone = useZone();
  return (
    <Row
      leading={<IconDisc icon="bullhorn-outline" />}
      title={title}
      date={formatMoment(postedAt, zone)}
      onPress={() => screens.navigate('Announcement', {id})}
    />
  );
}
