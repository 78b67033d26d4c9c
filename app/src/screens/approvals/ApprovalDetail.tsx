import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Approval, ApprovalEnding} from '@workplace/core/approvals';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Notice} from 'components/Notice';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Screen} from 'layouts/Screen';
import {formatMoment} from 'lib/format';
import type {ScreenProps} from 'lib/navigation';
import {useApproval} from 'services/approvals';
import {useMe, useZone} from 'store';
import {EndingSheet} from './components/EndingSheet';
import {RedirectSheet} from './components/RedirectSheet';
import {RequestFacts} from './components/RequestFacts';
import {nameOf} from './wording';

/** The buttons of a pending request, for its approver or its applicant. */
function Actions({approval}: {approval: Approval}): ReactNode {
  const {t} = useTranslation();
  const me = useMe();
  const [sheet, setSheet] = useState<ApprovalEnding | 'redirect'>();
  const close = (): void => setSheet(undefined);
  const ending = (name: ApprovalEnding): ReactNode => (
    <Button
      grow
      kind={name === 'approve' ? 'main' : 'outlined'}
      danger={name !== 'approve'}
      label={t(`approvals.endings.${name}.action`)}
      onPress={() => setSheet(name)}
    />
  );
  return (
    <>
      {approval.approverId === me.id ? (
        <Stack row>
          {ending('reject')}
          {ending('approve')}
        </Stack>
      ) : (
        <Stack row>
          {ending('withdraw')}
          <Button
            grow
            kind={approval.approver.hasLeft ? 'main' : 'outlined'}
            label={t('approvals.redirect')}
            onPress={() => setSheet('redirect')}
          />
        </Stack>
      )}
      {sheet === 'redirect' ? (
        <RedirectSheet approval={approval} onClose={close} />
      ) : (
        sheet && <EndingSheet approval={approval} ending={sheet} onClose={close} />
      )}
    </>
  );
}

function History({approval}: {approval: Approval}): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const {applicant, approver, state, comment, createdAt, decidedAt} = approval;
  return (
    <Card flush>
      <Row
        leading={<Avatar {...applicant} />}
        title={nameOf(applicant)}
        date={t('approvals.submitted', {when: formatMoment(createdAt, zone)})}
      />
      <Row
        leading={<Avatar {...(state === 'withdrawn' ? applicant : approver)} />}
        title={t(`approvals.outcomes.${state}`, {approver: nameOf(approver)})}
        date={decidedAt && formatMoment(decidedAt, zone)}>
        {comment ? <Text selectable>{comment}</Text> : null}
      </Row>
    </Card>
  );
}

export function ApprovalDetail({route}: ScreenProps<'Approval'>): ReactNode {
  const {t} = useTranslation();
  const me = useMe();
  const query = useApproval(route.params.id);
  const approval = query.data;
  const mayAct =
    approval?.state === 'pending' && [approval.applicantId, approval.approverId].includes(me.id);
  return (
    <Screen
      title={t('approvals.request')}
      query={query}
      footer={mayAct && <Actions approval={approval} />}>
      {approval && (
        <>
          {mayAct && approval.approver.hasLeft && (
            <Notice
              tone="warn"
              text={t('approvals.approverLeft', {name: approval.approver.name})}
            />
          )}
          <RequestFacts approval={approval} />
          <History approval={approval} />
        </>
      )}
    </Screen>
  );
}
