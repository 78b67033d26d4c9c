import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {companiesApi, ROLES, type Member} from '@workplace/core/companies';
import {dateAt} from '@workplace/core/time';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Detail} from 'components/Detail';
import {EmptyState} from 'components/EmptyState';
import {ChoiceField} from 'components/fields/ChoiceField';
import {MemberField} from 'components/fields/MemberField';
import {useForm} from 'components/fields/useForm';
import {Row} from 'components/Row';
import {Screen} from 'layouts/Screen';
import {formatDate} from 'lib/format';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {abandonCompany, removeMember, updateMember, useMembers} from 'services/members';
import {useMe, useZone} from 'store';

function Removal({member, isSelf}: {member: Member; isSelf: boolean}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const [asking, setAsking] = useState(false);
  const {company} = useMe();
  const isAlone = useMembers().data?.length === 1;
  const ownWords = isAlone ? 'members.abandoning' : 'members.leaving';
  const words = isSelf ? ownWords : 'members.removing';
  const confirm = (): Promise<unknown> =>
    isAlone && company
      ? abandonCompany(company.id)
      : removeMember(member.userId).then(() => isSelf || screens.goBack());
  return (
    <>
      <Button kind="plain" danger label={t(`${words}.action`)} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          danger
          title={t(`${words}.title`, {name: member.name})}
          message={t(`${words}.hint`)}
          confirmLabel={t(`${words}.action`)}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function MemberScreen({
  member,
  superior,
}: {
  member: Member;
  superior: Member | undefined;
}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const me = useMe();
  const zone = useZone();
  const isAdmin = me.role === 'admin';
  const isSelf = me.id === member.userId;
  const form = useForm(companiesApi.updateMember.body, {
    initial: {role: member.role, superiorId: member.superiorId},
    async onSubmit(change) {
      await updateMember(member.userId, change);
      showToast(t('common.saved'));
      screens.goBack();
    },
  });
  return (
    <Screen
      title={t('members.member')}
      footer={
        isAdmin && <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
      }>
      <Card flush>
        <Row
          leading={<Avatar {...member} size={56} />}
          title={member.name}
          detail={member.email}
          date={t('members.joined', {date: formatDate(dateAt(Date.parse(member.joinedAt), zone))})}
        />
      </Card>
      {isAdmin ? (
        <Card>
          <ChoiceField
            label={t('members.role')}
            options={ROLES.map(value => ({value, label: t(`members.roles.${value}`)}))}
            {...form.field('role')}
          />
          <MemberField
            label={t('members.superior')}
            hint={t('members.superiorHint')}
            noneLabel={t('common.none')}
            among={other => other.userId !== member.userId}
            {...form.field('superiorId')}
          />
        </Card>
      ) : (
        <Card>
          <Detail label={t('members.role')} value={t(`members.roles.${member.role}`)} />
          <Detail label={t('members.superior')} value={superior?.name ?? t('common.none')} />
        </Card>
      )}
      {(isAdmin || isSelf) && <Removal member={member} isSelf={isSelf} />}
    </Screen>
  );
}

export function MemberDetail({route}: ScreenProps<'Member'>): ReactNode {
  const {t} = useTranslation();
  const query = useMembers();
  const find = (userId: string | null): Member | undefined =>
    query.data?.find(one => one.userId === userId);
  const member = find(route.params.userId);
  return member ? (
    <MemberScreen member={member} superior={find(member.superiorId)} />
  ) : (
    <Screen title={t('members.member')} query={query}>
      {query.data && <EmptyState icon="account-off-outline" title={t('members.gone')} />}
    </Screen>
  );
}
