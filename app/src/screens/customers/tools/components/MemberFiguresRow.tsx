import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {METHODS} from '@workplace/core/customers';
import type {MemberFigures} from '@workplace/core/customers/tools';
import {Avatar} from 'components/Avatar';
import {Chip} from 'components/Chip';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';

export function MemberFiguresRow({figures}: {figures: MemberFigures}): ReactNode {
  const {t} = useTranslation();
  const {member, active, newCustomers, followUps, onTime, late, overdue, cold} = figures;
  const name = member?.name ?? t('customers.assign.nobody');
  const methods = METHODS.filter(method => followUps[method] > 0).map(
    method => `${t(`customers.methods.${method}`)} ${followUps[method]}`,
  );
  const due = onTime + late;
  return (
    <Row
      leading={<Avatar name={member ? name : '?'} avatarUrl={member?.avatarUrl} />}
      title={name}
      detail={t('customerTools.report.member.customers', {active, newCustomers})}>
      {member && <Text>{methods.join(' · ') || t('customerTools.report.member.quiet')}</Text>}
      <Stack row wrap gap={1}>
        {due > 0 && (
          <Chip
            tone={late ? 'warn' : 'good'}
            label={t('customerTools.report.member.onTime', {onTime, due})}
          />
        )}
        {overdue > 0 && (
          <Chip tone="bad" label={t('customerTools.report.member.overdue', {overdue})} />
        )}
        {cold > 0 && <Chip tone="info" label={t('customerTools.report.member.cold', {cold})} />}
      </Stack>
    </Row>
  );
}
