import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Approval} from '@workplace/core/approvals';
import {Avatar} from 'components/Avatar';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {formatMoment} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {useMe, useZone} from 'store';
import {gistOf, nameOf, timeOf, titleOf, TYPE_ICONS} from '../wording';
import {StateChip} from './StateChip';

export function ApprovalRow({approval}: {approval: Approval}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const me = useMe();
  const zone = useZone();
  const {id, applicant, approver, state, createdAt} = approval;
  const isOwn = applicant.id === me.id;
  const isStuck = state === 'pending' && approver.hasLeft;
  // A whole list of these would each say Pending.
  const isMineToDecide = state === 'pending' && approver.id === me.id;
  return (
    <Row
      icon={isOwn ? TYPE_ICONS[approval.type] : undefined}
      leading={<Avatar {...applicant} />}
      title={isOwn ? titleOf(approval) : applicant.name}
      detail={isOwn ? gistOf(approval) : `${titleOf(approval)} · ${gistOf(approval)}`}
      date={timeOf(approval) ?? formatMoment(createdAt, zone)}
      trailing={!isMineToDecide && <StateChip state={state} />}
      onPress={() => screens.navigate('Approval', {id})}>
      {approver.id !== me.id && (
        <Text size="small" ink={isStuck ? 'bad' : 'muted'} numberOfLines={1}>
          {isStuck
            ? t('approvals.needsApprover')
            : t('approvals.approverIs', {name: nameOf(approver)})}
        </Text>
      )}
    </Row>
  );
}
