import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dateAt} from '@workplace/core/time';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Row} from 'components/Row';
import {ListScreen} from 'layouts/ListScreen';
import {formatDate} from 'lib/format';
import {readmit, useRemovedPeople} from 'services/members';
import {useZone} from 'store';

export function RemovedPeople(): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const [asking, setAsking] = useState<{userId: string; name: string}>();
  return (
    <ListScreen
      title={t('members.removed.title')}
      {...useRemovedPeople()}
      keyOf={person => person.userId}
      empty={{
        icon: 'account-check-outline',
        title: t('members.removed.empty'),
        hint: t('members.removed.hint'),
      }}
      renderItem={person => (
        <Row
          leading={<Avatar {...person} />}
          title={person.name}
          detail={person.email}
          date={t('members.removed.on', {
            date: formatDate(dateAt(Date.parse(person.removedAt), zone)),
          })}
          actions={
            <Button
              kind="plain"
              label={t('members.removed.allow')}
              onPress={() => setAsking(person)}
            />
          }
        />
      )}>
      {asking && (
        <ConfirmSheet
          title={t('members.removed.allowTitle', {name: asking.name})}
          message={t('members.removed.allowHint')}
          confirmLabel={t('members.removed.allow')}
          onConfirm={() => readmit(asking.userId)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </ListScreen>
  );
}
