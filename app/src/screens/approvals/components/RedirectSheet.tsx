import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {mayApprove, type Approval} from '@workplace/core/approvals';
import {useMemberOptions} from 'components/fields/MemberField';
import {OptionSheet} from 'components/fields/OptionSheet';
import {useAction} from 'lib/useAction';
import {redirectApproval} from 'services/approvals';
import {useMe} from 'store';

interface Props {
  approval: Approval;
  onClose(): void;
}

export function RedirectSheet({approval, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const me = useMe();
  const {options} = useMemberOptions(member => mayApprove(approval.type, me, member));
  const redirect = useAction((approverId: string) =>
    redirectApproval(approval.id, approverId).then(onClose),
  );
  return (
    <OptionSheet
      title={t('approvals.redirect')}
      options={options}
      chosen={[approval.approverId]}
      onPick={redirect.run}
      onClose={onClose}
    />
  );
}
