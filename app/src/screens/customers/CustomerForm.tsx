import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {POSSIBLE_DUPLICATE, type Customer, type Scope} from '@workplace/core/customers';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {useForm, type Form} from 'components/fields/useForm';
import {Notice} from 'components/Notice';
import {Screen} from 'layouts/Screen';
import {Failure} from 'lib/failure';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {createCustomer, updateCustomer} from 'services/customers';
import {useMe} from 'store';
import {ContactFields, OwnershipFields, PlanFields} from './components/CustomerFields';
import {WithCustomer} from './components/WithCustomer';
import {changedFields, editOf, formSchema, valuesOf, type FormValues} from './formValues';

export interface CustomerFormParams {
  /** The customer to edit. Without it, the other parameters fill in a new one. */
  id?: string;
  scope?: Scope;
  name?: string;
  org?: string;
  title?: string;
  phone?: string;
  email?: string;
  addressText?: string;
  /** A card was scanned, and no text was found on it. */
  unread?: '1';
}

interface Props {
  customer?: Customer;
  initial: FormValues;
  draft: string;
  notice?: ReactNode;
  save(checked: z.output<typeof formSchema>, id: string, typed: FormValues): Promise<void>;
}

function Editor({customer, initial, draft, notice, save}: Props): ReactNode {
  const {t} = useTranslation();
  const [warning, setWarning] = useState<{message: string; answer(saveAnyway: boolean): void}>();

  const askAbout = (message: string): Promise<boolean> =>
    new Promise(answer => setWarning({message, answer}));

  const form: Form<FormValues> = useForm(formSchema, {
    initial,
    draft,
    async onSubmit(checked, id) {
      try {
        await save(checked, id, form.values);
      } catch (error) {
        if (!(error instanceof Failure && error.code === POSSIBLE_DUPLICATE)) {
          throw error;
        }
        if (!(await askAbout(error.message))) {
          throw new Failure(error.status, {...error.body, fields: {phone: error.message}});
        }
        await save({...checked, allowDuplicate: true}, id, form.values);
      }
    },
  });

  return (
    <Screen
      title={t(customer ? 'customers.form.edit' : 'customers.form.new')}
      footer={<Button label={t('common.save')} busy={form.busy} onPress={form.submit} />}>
      {notice}
      <ContactFields form={form} />
      <PlanFields form={form} withTime={!customer} />
      <OwnershipFields form={form} customer={customer} />
      {changedFields(form.values, form.values.base ?? initial).length > 0 && (
        <Button
          kind="plain"
          danger
          label={t('customers.form.discard')}
          onPress={() => form.reset()}
        />
      )}
      {warning && (
        <ConfirmSheet
          title={t('customers.form.duplicate')}
          message={warning.message}
          confirmLabel={t('customers.form.saveAnyway')}
          onConfirm={() => warning.answer(true)}
          onClose={() => {
            warning.answer(false);
            setWarning(undefined);
          }}
        />
      )}
    </Screen>
  );
}

function NewCustomer({scope = 'personal', unread, ...card}: CustomerFormParams): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const me = useMe();
  const read = Object.values(card).filter(Boolean);
  return (
    <Editor
      initial={{
        name: '',
        tags: '',
        ownerId: me.id,
        ...card,
        scope: me.company ? scope : 'personal',
      }}
      // Each card has a draft of its own, so that an older draft never replaces what was read.
      draft={['customer', scope, unread, ...read].join('|')}
      notice={
        unread ? (
          <Notice tone="warn" text={t('customers.form.unread')} />
        ) : (
          read.length > 0 && <Notice text={t('customers.form.checkCard')} />
        )
      }
      save={async ({ownerId, managerIds, ...fields}, id) => {
        const holders = fields.scope === 'company' ? {ownerId} : {managerIds};
        await createCustomer(me, {...fields, ...holders, id});
        screens.replace('Customer', {id});
      }}
    />
  );
}

export function CustomerForm({route: {params = {}}}: ScreenProps<'CustomerForm'>): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  if (!params.id) {
    return <NewCustomer {...params} />;
  }
  return (
    <WithCustomer id={params.id}>
      {customer => (
        <Editor
          customer={customer}
          initial={valuesOf(customer)}
          draft={`customer|${customer.id}`}
          save={async (checked, _, typed) => {
            const {allowDuplicate} = checked;
            await updateCustomer(customer.id, {...editOf(typed, checked), allowDuplicate});
            showToast(t('common.saved'));
            screens.goBack();
          }}
        />
      )}
    </WithCustomer>
  );
}
