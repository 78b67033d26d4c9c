import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '@workplace/core/customers';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {showToast} from 'lib/toast';
import {useAction} from 'lib/useAction';
import {setNextTime, snoozeFollowUp} from 'services/customers';
import {useZone} from 'store';
import {formatOutcome} from '../words';
import {NextTimeField} from './NextTimeField';

interface Props {
  kind: 'snooze' | 'plan';
  customer: Customer;
  onClose(): void;
}

/** Snoozes a follow-up or sets its time. A quick choice does it in one tap. */
export function TimeSheet({kind, customer, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const [picked, setPicked] = useState<string | null>(null);
  const save = useAction(async (time: string | null) => {
    await (kind === 'snooze' && time
      ? snoozeFollowUp(customer, time)
      : setNextTime(customer, time));
    onClose();
    showToast(formatOutcome(time, zone));
  });
  return (
    <Sheet
      title={t(`customers.timeSheet.${kind}`, {name: customer.name})}
      onClose={onClose}
      footer={
        picked && (
          <Button label={t('common.save')} busy={save.busy} onPress={() => save.run(picked)} />
        )
      }>
      <NextTimeField
        label={t('customers.timeSheet.remind')}
        hint={picked ? formatOutcome(picked, zone) : undefined}
        value={picked}
        onChange={setPicked}
        onQuick={save.run}
      />
      {kind === 'plan' && customer.nextFollowUpAt && !picked ? (
        <Button
          kind="plain"
          danger
          label={t('customers.next.remove')}
          onPress={() => save.run(null)}
        />
      ) : null}
    </Sheet>
  );
}
