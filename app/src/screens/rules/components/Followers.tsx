import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {followersOn} from '@workplace/core/attendance';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {formatDay} from 'lib/format';
import {useMembers} from 'services/members';
import {todayFor} from '../words';
import type {RuleProps} from './WithRule';

const AT_FIRST = 5;
const MORE = 50;

/** Who follows a rule today, and who is about to join or leave it. */
export function Followers({rule}: Pick<RuleProps, 'rule'>): ReactNode {
  const {t} = useTranslation();
  const {data: members = []} = useMembers();
  const [shown, setShown] = useState(AT_FIRST);
  const followers = new Map(followersOn(rule.moves, todayFor(rule)).map(one => [one.userId, one]));
  const people = members.flatMap(member => {
    const follower = followers.get(member.userId);
    return follower ? [{...member, ...follower}] : [];
  });
  if (followers.size === 0) {
    return (
      <Card title={t('rules.members.title')}>
        <Text ink="muted">
          {t(rule.isDefault ? 'rules.members.default' : 'rules.members.nobody')}
        </Text>
      </Card>
    );
  }
  return (
    <Card flush title={t('rules.members.title')}>
      {people.slice(0, shown).map(({changesOn, follows, ...person}) => (
        <Row
          key={person.userId}
          leading={<Avatar {...person} />}
          title={person.name}
          date={
            changesOn &&
            t(follows ? 'rules.members.leaves' : 'rules.members.joins', {
              date: formatDay(changesOn),
            })
          }
        />
      ))}
      {people.length > shown && (
        <Button
          kind="plain"
          label={t('rules.members.more', {count: people.length - shown})}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Card>
  );
}
