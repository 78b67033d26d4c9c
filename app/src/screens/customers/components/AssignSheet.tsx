import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useMemberOptions} from 'components/fields/MemberField';
import {OptionSheet} from 'components/fields/OptionSheet';
import {showToast} from 'lib/toast';
import {useAction} from 'lib/useAction';
import {assignCustomers} from 'services/customers';

interface Props {
  ids: readonly string[];
  /** Who holds it now, where there is only one. */
  current?: string | null;
  onAssigned?(): void;
  onClose(): void;
}

export function AssignSheet({ids, current, onAssigned, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const {options} = useMemberOptions();
  const assign = useAction(async (ownerId: string | null) => {
    await assignCustomers(ids, ownerId);
    const name = options.find(option => option.value === ownerId)?.label;
    onAssigned?.();
    onClose();
    showToast(name ? t('customers.assign.done', {name}) : t('customers.assign.released'));
  });
  const nobody = {
    value: null,
    label: t('customers.assign.nobody'),
    detail: t('customers.assign.nobodyHint'),
  };
  return (
    <OptionSheet<string | null>
      title={t('customers.assign.action')}
      options={[...options, nobody]}
      chosen={current === undefined ? [] : [current]}
      onPick={assign.run}
      onClose={onClose}
    />
  );
}
