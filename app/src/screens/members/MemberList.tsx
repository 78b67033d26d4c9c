import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from 'components/Avatar';
import {Chip} from 'components/Chip';
import {SEARCH_FROM, SearchBox} from 'components/fields/SearchBox';
import {Row} from 'components/Row';
import {ListScreen} from 'layouts/ListScreen';
import {useScreens} from 'lib/navigation';
import {useMembers, useRemovedPeople} from 'services/members';
import {useMe} from 'store';
import {InviteCard} from './components/InviteCard';

export function MemberList(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const {company, role} = useMe();
  const removed = useRemovedPeople(role === 'admin').items;
  const query = useMembers();
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const names = new Map(query.data?.map(member => [member.userId, member.name]));
  return (
    <ListScreen
      title={t('members.title')}
      query={query}
      header={
        <>
          {company?.inviteCode ? (
            <InviteCard company={company.name} code={company.inviteCode} />
          ) : null}
          {role === 'admin' && removed?.length ? (
            <Row
              icon="account-off-outline"
              title={t('members.removed.title')}
              onPress={() => screens.navigate('RemovedPeople')}
            />
          ) : null}
          {(names.size >= SEARCH_FROM || search !== '') && (
            <SearchBox value={search} onChange={setSearch} />
          )}
        </>
      }
      items={query.data?.filter(({name, email}) =>
        `${name} ${email}`.toLowerCase().includes(wanted),
      )}
      keyOf={member => member.userId}
      empty={{icon: 'magnify', title: t('common.noMatches')}}
      renderItem={member => (
        <Row
          leading={<Avatar {...member} />}
          title={member.name}
          detail={
            member.superiorId
              ? t('members.reportsTo', {name: names.get(member.superiorId)})
              : member.email
          }
          trailing={
            member.role === 'admin' && <Chip tone="warn" label={t('members.roles.admin')} />
          }
          onPress={() => screens.navigate('Member', {userId: member.userId})}
        />
      )}
    />
  );
}
