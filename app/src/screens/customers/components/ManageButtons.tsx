import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {rightsOver, type Customer} from '@workplace/core/customers';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Text} from 'components/Text';
import {useScreens} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {useAction} from 'lib/useAction';
import {deleteCustomer, reserveCustomer, restoreCustomer, useViewer} from 'services/customers';
import {AssignSheet} from './AssignSheet';

export function RestoreButton({customer}: {customer: Customer}): ReactNode {
  const {t} = useTranslation();
  const restore = useAction(() => restoreCustomer(customer.id));
  return rightsOver(customer, useViewer()).manage ? (
    <Button label={t('customers.reserve.restore')} busy={restore.busy} onPress={restore.run} />
  ) : (
    <Text centered ink="muted">
      {t('customers.reserve.ownerRestores')}
    </Text>
  );
}

type Step = 'assign' | 'reserve' | 'delete' | 'deleteAgain';

/** What the user's rights allow beyond editing and logging. */
export function ManageButtons({customer}: {customer: Customer}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const rights = rightsOver(customer, useViewer());
  const [step, setStep] = useState<Step>();
  const {id, name, ownerId, status} = customer;
  /** A sheet that has led on to the next one leaves that open. */
  const closer = (own: Step) => (): void => setStep(open => (open === own ? undefined : open));

  async function leaveAfter(change: Promise<unknown>, message: string): Promise<void> {
    await change;
    setStep(undefined);
    screens.goBack();
    showToast(message);
  }

  return (
    <>
      {rights.assign && (
        <Button
          kind="plain"
          icon="account-arrow-right-outline"
          label={t('customers.assign.action')}
          onPress={() => setStep('assign')}
        />
      )}
      {rights.manage && status === 'active' && (
        <Button
          kind="plain"
          icon="archive-arrow-down-outline"
          label={t('customers.reserve.action')}
          onPress={() => setStep('reserve')}
        />
      )}
      {rights.remove && status === 'reserve' && (
        <Button
          kind="plain"
          danger
          icon="delete-outline"
          label={t('customers.remove.action')}
          onPress={() => setStep('delete')}
        />
      )}
      {step === 'assign' && <AssignSheet ids={[id]} current={ownerId} onClose={closer(step)} />}
      {step === 'reserve' && (
        <ConfirmSheet
          title={t('customers.reserve.title', {name})}
          message={t('customers.reserve.hint')}
          confirmLabel={t('customers.reserve.action')}
          onConfirm={() => leaveAfter(reserveCustomer(id), t('customers.reserve.done'))}
          onClose={closer(step)}
        />
      )}
      {/* One sheet asks both questions: iOS drops a modal that opens while another closes. */}
      {(step === 'delete' || step === 'deleteAgain') && (
        <ConfirmSheet
          danger
          title={t(`customers.remove.${step}.title`, {name})}
          message={t(`customers.remove.${step}.hint`, {name})}
          confirmLabel={t(
            step === 'delete' ? 'customers.remove.proceed' : 'customers.remove.action',
          )}
          onConfirm={() =>
            step === 'delete'
              ? setStep('deleteAgain')
              : leaveAfter(deleteCustomer(id), t('customers.remove.done'))
          }
          onClose={closer(step)}
        />
      )}
    </>
  );
}
