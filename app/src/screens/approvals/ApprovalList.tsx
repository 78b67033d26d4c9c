import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {APPROVAL_LISTS, type ApprovalList as ListName} from '@workplace/core/approvals';
import {Tabs} from 'components/Tabs';
import {ListScreen} from 'layouts/ListScreen';
import {useScreens} from 'lib/navigation';
import {useApprovals, useWaitingApprovals} from 'services/approvals';
import {useMe} from 'store';
import {ApprovalRow} from './components/ApprovalRow';

export function ApprovalList(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const {role} = useMe();
  const {toApprove} = useWaitingApprovals();
  const [list, setList] = useState<ListName>(toApprove ? 'toApprove' : 'mine');
  const tabs = APPROVAL_LISTS.filter(name => name !== 'company' || role === 'admin').map(value => ({
    value,
    label:
      t(`approvals.lists.${value}`) + (value === 'toApprove' && toApprove ? ` (${toApprove})` : ''),
  }));
  const add = (): void => {
    // Back then returns to the list that has the new one.
    setList('mine');
    screens.navigate('NewApproval');
  };
  return (
    <ListScreen
      title={t('approvals.title')}
      top={<Tabs<ListName> options={tabs} value={list} onChange={setList} />}
      add={{label: t('approvals.add'), onPress: add}}
      {...useApprovals(list)}
      keyOf={approval => approval.id}
      renderItem={approval => <ApprovalRow approval={approval} />}
      empty={{
        icon: 'check-decagram-outline',
        title: t(`approvals.empty.${list}.title`),
        hint: t(`approvals.empty.${list}.hint`),
      }}
    />
  );
}
