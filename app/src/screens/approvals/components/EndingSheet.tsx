import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {approvalsApi, type Approval, type ApprovalEnding} from '@workplace/core/approvals';
import {Button} from 'components/Button';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {endApproval} from 'services/approvals';
import {gistOf, timeOf, titleOf} from '../wording';

interface Props {
  approval: Approval;
  ending: ApprovalEnding;
  onClose(): void;
}

export function EndingSheet({approval, ending, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const form = useForm(approvalsApi[ending].body, {
    initial: {comment: ''},
    draft: `approvalComment|${approval.id}`,
    onSubmit: ({comment}) => endApproval(approval.id, ending, comment).then(onClose),
  });
  return (
    <Sheet
      title={t(`approvals.endings.${ending}.title`)}
      onClose={onClose}
      footer={
        <Button
          danger={ending !== 'approve'}
          label={t(`approvals.endings.${ending}.action`)}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <Text size="medium" numberOfLines={3}>
        {[approval.applicant.name, titleOf(approval), timeOf(approval) ?? gistOf(approval)].join(
          ' · ',
        )}
      </Text>
      <TextField
        multiline
        label={t('approvals.fields.comment')}
        hint={t('approvals.optional')}
        {...form.field('comment')}
      />
    </Sheet>
  );
}
